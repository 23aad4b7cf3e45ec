<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="-6"
        android:translateY="-6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5.5,7.7h5v5.3l-1.8,3.7h-1.9l2,-4h-3.3zM13.5,7.7h5v5.3l-1.8,3.7h-1.9l2,-4h-3.3z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
    </group>
</vector>
