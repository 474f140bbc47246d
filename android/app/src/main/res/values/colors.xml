<resources>
    <color name="icon_background">#4F3CC9</color>
    <color name="app_background">#FAF7F2</color>
    <color name="launch_mark">#4F3CC9</color>
</resources>
