<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
  <include domain="database" path="RKStorage-journal" />
  <include domain="database" path="RKStorage-wal" />
  <include domain="file" path="previews/" />
  <include domain="file" path="photos/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
