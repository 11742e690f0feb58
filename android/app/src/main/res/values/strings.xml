<resources>
    <string name="app_name">Tero</string>
</resources>
