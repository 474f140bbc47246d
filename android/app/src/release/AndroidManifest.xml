<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Purchases go through the Play Store app. The billing libraries ask for this only for
         receipt checks that the app never calls, and for Google's diagnostics. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

</manifest>
