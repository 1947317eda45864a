<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8FA8FF</color>
    <color name="banner">#1535B8</color>
    <color name="card">#1A1D24</color>
    <color name="page">#0F1115</color>
</resources>
