<resources>
    <string name="app_name">Counterproof</string>
</resources>
