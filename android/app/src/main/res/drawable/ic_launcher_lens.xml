<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="844"
    android:viewportHeight="844">
    <group
        android:rotation="45"
        android:scaleX="1.04"
        android:scaleY="1.04"
        android:translateX="392"
        android:translateY="452">
        <path
            android:fillColor="#0E0E10"
            android:pathData="M-64 -58a64 64 0 1 0 128 0a64 64 0 1 0 -128 0Z" />
    </group>
</vector>
