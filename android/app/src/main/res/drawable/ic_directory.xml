<!-- Lucide's folder icon (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp" android:height="20dp" android:viewportWidth="24" android:viewportHeight="24">
    <path
        android:pathData="M20,20 a2,2 0 0 0 2,-2 V8 a2,2 0 0 0 -2,-2 h-7.9 a2,2 0 0 1 -1.69,-0.9 L9.6,3.9 A2,2 0 0 0 7.93,3 H4 a2,2 0 0 0 -2,2 v13 a2,2 0 0 0 2,2 Z"
        android:strokeColor="@color/directory_text" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="1.5" />
</vector>
