<resources>
    <color name="app_background">#14131A</color>
    <color name="launch_mark">#A99BFF</color>
</resources>
