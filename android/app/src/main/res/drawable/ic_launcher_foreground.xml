<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M34.875,55.125 L40.5,49.5 L48.375,57.375 L67.5,38.25 L73.125,43.875 L48.375,68.625 Z" />
</vector>
