<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:alpha="0.1" android:color="@color/accent" android:state_checked="true" />
    <item android:color="@android:color/transparent" />
</selector>
