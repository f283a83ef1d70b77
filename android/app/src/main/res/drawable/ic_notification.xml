<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="1.5" android:scaleY="1.5">
        <path
            android:pathData="M68 26 H37 a8 8 0 0 0 0 16 H63 a8 8 0 0 1 0 16 H37 a8 8 0 0 0 0 16 H68"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
    </group>
</vector>
