<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/icons.mjs from web/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M12.5 19.7a11.5 11.5 0 0 1 23 0c0 8-6.4 9.5-7.5 15a6.3 6.3 0 0 1-12 1.3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.4" />
        <path
            android:pathData="M23.5 25.5V14.5c0.6 3 4.7 2.8 4.7 6.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M17.04 27.93a4.1 3.1 -25 0 1 7.44-3.47a4.1 3.1 -25 0 1-7.44 3.47z" />
    </group>
</vector>
