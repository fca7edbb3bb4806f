<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.42"
        android:scaleY="0.42"
        android:translateX="-3.12"
        android:translateY="-3.12">
        <path
            android:pathData="M18,55.5v-37a6,6 0 0 1 6,-6h30v47.5h-31.5a4.5,4.5 0 0 1 0,-9h31.5"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M40.8,22.4c-0.5,-2.1 -2.3,-3.4 -4.8,-3.4c-2.7,0 -4.7,1.5 -4.7,3.7c0,5.6 10.7,4.5 10.7,10.2c0,1.9 -1.4,3.2 -3.6,3.7M31.2,40.6c0.5,2.1 2.3,3.4 4.8,3.4c2.7,0 4.7,-1.5 4.7,-3.7c0,-5.6 -10.7,-4.5 -10.7,-10.2c0,-1.9 1.4,-3.2 3.6,-3.7"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
