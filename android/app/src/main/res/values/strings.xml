<resources>
    <string name="app_name">Palascope</string>
</resources>
