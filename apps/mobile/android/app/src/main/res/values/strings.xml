<resources>
    <string name="app_name">Saidso</string>
</resources>
