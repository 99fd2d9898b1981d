<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header" />
    <item android:drawable="@drawable/logo" android:gravity="center" />
</layer-list>
