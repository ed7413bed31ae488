<resources>
    <string name="app_name">Sheaf</string>

    <string name="share_title">Save to Sheaf</string>
    <string name="open_title">Open in Sheaf</string>
    <plurals name="item_count">
        <item quantity="one">%d item</item>
        <item quantity="other">%d items</item>
    </plurals>
    <string name="share_directory_label">Folder</string>
    <string name="inbox">Inbox</string>
    <string name="share_save">Save</string>
    <string name="share_cancel">Cancel</string>
    <string name="share_progress">Saving %1$d of %2$d</string>
    <string name="share_saved">Saved to Sheaf</string>
    <string name="share_disk_full">Not enough storage to import. Nothing was saved.</string>
    <string name="share_failed">Sheaf couldn\'t import this. Nothing was saved.</string>
    <string name="shared_text_name">Shared text.txt</string>
    <string name="shared_link_name">Shared link.txt</string>
    <string name="shared_file_name">Shared file</string>

    <string name="playback_channel">Playback</string>
    <string name="playback_play">Play</string>
    <string name="playback_pause">Pause</string>
    <string name="playback_previous">Previous</string>
    <string name="playback_next">Next</string>
    <string name="playback_stop">Stop</string>
</resources>
