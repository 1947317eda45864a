<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. See data_extraction_rules.xml. -->
<full-backup-content xmlns:tools="http://schemas.android.com/tools"
    tools:ignore="FullBackupContent">
    <include domain="database" path="async-storage/databases/leeway-records" />
</full-backup-content>
