<resources>
    <string name="app_name">Aislemark</string>
</resources>
