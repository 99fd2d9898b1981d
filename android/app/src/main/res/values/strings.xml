<resources>
    <string name="app_name">Constata</string>
</resources>
