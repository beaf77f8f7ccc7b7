<resources>
    <string name="app_name">Standfast</string>
</resources>
