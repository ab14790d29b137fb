<resources>
    <string name="app_name">Crossrate</string>
</resources>
