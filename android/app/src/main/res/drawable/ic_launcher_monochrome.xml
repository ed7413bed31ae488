<!-- Derived from assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M28.03,38.07 L38.07,34.01 L43.12,75.12 L43.01,75.16 Z M39.52,33.48 L50.27,32.16 L44.5,73.17 L44.39,73.18 Z M51.8,32.02 L72.6,34.94 L80.26,45.11 L75.94,75.81 L46.23,71.63 Z M54.66,47.57 L74.47,50.36 L74.16,52.53 L54.36,49.75 Z M53.76,54.01 L73.56,56.79 L73.26,58.97 L53.45,56.19 Z M52.85,60.45 L64.74,62.12 L64.43,64.29 L52.55,62.62 Z" />
</vector>
