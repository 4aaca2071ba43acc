<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M21 4 h22 c8.5 0 13.4 7 10.8 15 L50.2 29.6 A21 21 0 0 1 38.4 60 H25.6 A21 21 0 0 1 13.8 29.6 L10.2 19 C7.6 11 12.5 4 21 4 Z m0.6 6.5 c-4.4 0 -6.4 2.8 -5.1 6.7 l2.1 6.6 a21 21 0 0 1 26.8 0 l2.1 -6.6 c1.3 -3.9 -0.7 -6.7 -5.1 -6.7 Z" />
</vector>
