<resources>
    <string name="app_name">Qandil</string>
</resources>
