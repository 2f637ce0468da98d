<resources>
    <string name="app_name">Duebell</string>
</resources>
