<!-- Android 11: the only included path requires a direct transfer, so a cloud backup holds nothing. -->
<full-backup-content>
    <include domain="file" path="store" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
