<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M126,96h36a30,30 0,0 1,30 30v36a30,30 0,0 1,-30 30h-36a30,30 0,0 1,-30 -30v-36a30,30 0,0 1,30 -30z" />
    <group
        android:scaleX="3.5"
        android:scaleY="3.5"
        android:translateX="102"
        android:translateY="102">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M5.5,7.7h5v5.3l-1.8,3.7h-1.9l2,-4h-3.3zM13.5,7.7h5v5.3l-1.8,3.7h-1.9l2,-4h-3.3z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1" />
    </group>
</vector>
