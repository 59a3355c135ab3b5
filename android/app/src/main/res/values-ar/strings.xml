<resources>
    <string name="app_name">قنديل</string>
</resources>
