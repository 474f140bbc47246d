<resources>
    <string name="app_name">Ear Training</string>
</resources>
