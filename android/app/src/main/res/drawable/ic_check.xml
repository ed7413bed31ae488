<!-- Lucide's check icon (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp" android:height="20dp" android:viewportWidth="24" android:viewportHeight="24">
    <path
        android:pathData="M20,6 L9,17 l-5,-5"
        android:strokeColor="@color/directory_check" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="1.5" />
</vector>
