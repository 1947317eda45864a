<?xml version="1.0" encoding="utf-8"?>
<!--
    An include rule excludes everything else. The directory holds the SQLite file and its
    write-ahead log. Lint rejects a subdirectory in this domain, but the platform accepts it.
-->
<data-extraction-rules xmlns:tools="http://schemas.android.com/tools"
    tools:ignore="FullBackupContent">
    <cloud-backup>
        <include domain="database" path="async-storage/databases/leeway-records" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/leeway-records" />
    </device-transfer>
</data-extraction-rules>
