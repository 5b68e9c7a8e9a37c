<resources>
    <string name="app_name">پابند</string>
</resources>
