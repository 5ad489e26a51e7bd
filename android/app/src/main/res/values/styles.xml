<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The launch screen and the system splash screen take the window background. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <item name="colorAccent">#FF5B57</item>
    </style>
</resources>
