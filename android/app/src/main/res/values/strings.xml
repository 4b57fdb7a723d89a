<resources>
    <string name="app_name">Meterdeck</string>
</resources>
