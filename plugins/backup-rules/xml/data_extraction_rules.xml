<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-journal" />
    <include domain="database" path="RKStorage-wal" />
    <include domain="file" path="previews/" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-journal" />
    <include domain="database" path="RKStorage-wal" />
    <include domain="file" path="previews/" />
    <include domain="file" path="photos/" />
  </device-transfer>
</data-extraction-rules>
