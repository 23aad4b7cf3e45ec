<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.MAIN"
            android:targetClass="app.saidso.mobile.capture.ExternalCaptureActivity"
            android:targetPackage="app.saidso.mobile">
            <parameter
                android:name="feature"
                android:key="feature"
                android:required="true"
                app:shortcutMatchRequired="true" />
        </intent>
        <!-- Any other feature name only opens the app. -->
        <intent
            android:action="android.intent.action.MAIN"
            android:targetClass="app.saidso.mobile.MainActivity"
            android:targetPackage="app.saidso.mobile" />
    </capability>

    <shortcut
        android:icon="@mipmap/ic_capture"
        android:shortcutId="start_capture"
        android:shortcutShortLabel="@string/capture_shortcut_label">
        <intent
            android:action="android.intent.action.MAIN"
            android:targetClass="app.saidso.mobile.capture.StartCaptureActivity"
            android:targetPackage="app.saidso.mobile" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/capture_synonyms" />
        </capability-binding>
    </shortcut>
</shortcuts>
