<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="768"
    android:viewportHeight="768">
    <group
        android:translateX="-128"
        android:translateY="-128">
        <path
            android:pathData="M512 212V512H812M371 247A300 300 0 1 0 777 653"
            android:strokeColor="@color/on_fill"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="88" />
    </group>
</vector>
