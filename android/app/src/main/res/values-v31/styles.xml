<resources>

    <!-- From Android 12 the system draws the launch screen itself. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
    </style>

</resources>
