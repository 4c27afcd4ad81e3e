<resources>
    <string name="app_name">LendTag</string>
</resources>
