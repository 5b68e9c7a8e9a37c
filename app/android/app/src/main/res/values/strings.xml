<resources>
    <string name="app_name">Paband</string>
</resources>
