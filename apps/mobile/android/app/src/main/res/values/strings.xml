<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Saidso</string>
    <string name="capture_launcher_label">Saidso Capture</string>
    <string name="capture_shortcut_label">Start capture</string>
    <string name="capture_tile_label">Capture</string>

    <!-- "Hey Google, open capture in Saidso" -->
    <string-array name="capture_synonyms">
        <item>capture</item>
        <item>new capture</item>
        <item>start capture</item>
        <item>start recording</item>
    </string-array>
</resources>
