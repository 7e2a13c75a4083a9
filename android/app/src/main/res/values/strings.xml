<resources>
    <string name="app_name">Raftan</string>
</resources>
