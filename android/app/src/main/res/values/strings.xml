<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Leeway</string>
    <string name="widget_small_label">Leave time</string>
    <string name="widget_medium_label">Leave time and details</string>
    <string name="widget_description">See when to leave and record your trip with one tap.</string>
</resources>
