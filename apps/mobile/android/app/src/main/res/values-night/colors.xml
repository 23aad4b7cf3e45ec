<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0B1111</color>
    <color name="app_primary">#34D399</color>
</resources>
