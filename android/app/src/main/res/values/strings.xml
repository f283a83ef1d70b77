<resources>
    <string name="app_name">Evengut</string>
</resources>
