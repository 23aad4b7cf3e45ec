<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F6F8F7</color>
    <color name="app_primary">#047857</color>
    <color name="icon_background">#047857</color>
</resources>
