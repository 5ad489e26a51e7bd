<?xml version="1.0" encoding="utf-8"?>
<!-- The lens is a layer of its own, so that it is a hole in the monochrome icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/ic_launcher_lens" />
    <item android:drawable="@drawable/ic_launcher_racket" />
</layer-list>
