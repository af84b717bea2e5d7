<resources>
    <string name="app_name">Tadasa</string>
</resources>
