<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/directory_background" />
</shape>
