<resources>
    <string name="app_name">Duebell</string>
    <string name="alarm_channel_name">Full-screen alarms</string>
    <string name="alarm_fallback_channel_name">Full-screen alarms (backup)</string>
    <string name="alarm_due_time">Due at %1$s</string>
    <string name="alarm_button_done">Done</string>
    <string name="alarm_button_snooze">Snooze 10 min</string>
    <string name="alarm_button_open">Open</string>
</resources>
