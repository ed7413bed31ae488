<!-- Android 12 and later: nothing goes to the cloud, and the library moves in a direct transfer to a new phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="store" />
        <!-- The settings. Without them the vault would arrive disabled, and its files hidden. -->
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
