<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon/mark.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1728"
    android:viewportHeight="1728">
    <group
        android:translateX="352"
        android:translateY="352">
        <path
            android:pathData="M512 212V512H812M371 247A300 300 0 1 0 777 653"
            android:strokeColor="@color/on_fill"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="88" />
    </group>
</vector>
