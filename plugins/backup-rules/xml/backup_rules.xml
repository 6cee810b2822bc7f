<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8. A rule cannot be limited to device transfer here, so photos are not listed. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
  <include domain="database" path="RKStorage-journal" />
  <include domain="database" path="RKStorage-wal" />
  <include domain="file" path="previews/" />
</full-backup-content>
