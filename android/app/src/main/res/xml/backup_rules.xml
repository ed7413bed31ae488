<!-- Android 11: every included path requires a direct transfer, so a cloud backup holds nothing. -->
<full-backup-content>
    <include domain="file" path="store" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
