<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.75"
        android:scaleY="2.75"
        android:translateX="21"
        android:translateY="21">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5.5,7.7h5v5.3l-1.8,3.7h-1.9l2,-4h-3.3zM13.5,7.7h5v5.3l-1.8,3.7h-1.9l2,-4h-3.3z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
    </group>
</vector>
