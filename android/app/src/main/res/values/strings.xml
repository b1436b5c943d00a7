<resources>
    <string name="app_name">Doorpath</string>
</resources>
