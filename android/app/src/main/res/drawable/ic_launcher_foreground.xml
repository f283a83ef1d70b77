<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.76" android:scaleY="0.76">
        <path
            android:pathData="M68 26 H37 a8 8 0 0 0 0 16 H63 a8 8 0 0 1 0 16 H37 a8 8 0 0 0 0 16 H68"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
    </group>
</vector>
