<resources>

    <style name="AppTheme" parent="Theme.EdgeToEdge">
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Text fields draw their own border, without the platform's underline and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/brand</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

</resources>
