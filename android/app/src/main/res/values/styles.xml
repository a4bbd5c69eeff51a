<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:windowBackground">@color/teal</item>
    <item name="colorAccent">@color/teal</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:statusBarColor">@color/teal</item>
    <item name="android:navigationBarColor">@color/teal</item>
  </style>
</resources>
