<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- colorAccent tints the text cursor and the date and time dialogs. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- Applies until MainActivity.onCreate. From Android 12 the system draws the launcher icon
         on windowSplashScreenBackground instead of windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

</resources>
