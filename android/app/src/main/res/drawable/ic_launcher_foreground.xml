<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/icon.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="17.5" android:translateY="18.5">
        <path
            android:pathData="M23 49C37 51 25 37 36 36S35 21 49 23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M18.3 49a4.7 4.7 0 1 0 9.4 0a4.7 4.7 0 1 0 -9.4 0M42.2 23a6.8 6.8 0 1 0 13.6 0a6.8 6.8 0 1 0 -13.6 0" />
    </group>
</vector>
