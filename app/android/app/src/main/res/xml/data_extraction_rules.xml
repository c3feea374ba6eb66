<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup does not cover moving to a new phone. The token is in shared preferences. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="."/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="."/>
  </device-transfer>
</data-extraction-rules>
