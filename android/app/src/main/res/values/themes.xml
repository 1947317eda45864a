<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Leeway" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- The app draws its own field frames. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Leeway.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/banner</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/Theme.Leeway</item>
    </style>
</resources>
