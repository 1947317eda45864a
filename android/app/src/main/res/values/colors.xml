<?xml version="1.0" encoding="utf-8"?>
<!-- Copies of src/theme/palette.ts. -->
<resources>
    <color name="brand">#1344FF</color>
    <color name="on_fill">#FFFFFF</color>
    <color name="accent">#1344FF</color>
    <color name="banner">#1344FF</color>
    <color name="card">#FFFFFF</color>
    <color name="page">#F8F9FA</color>
</resources>
