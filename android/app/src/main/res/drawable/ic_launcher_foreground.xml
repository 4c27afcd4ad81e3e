<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:rotation="45"
        android:translateX="-2"
        android:translateY="-2">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M42,39H75a5,5 0 0 1 5,5V64a5,5 0 0 1 -5,5H42q-2.4,0 -3.9,-1.8L29.5,57q-2.5,-3 0,-6L38.1,40.8q1.5,-1.8 3.9,-1.8zM36.3,54a3.2,3.2 0 1 0 6.4,0a3.2,3.2 0 1 0 -6.4,0zM49,46h3.5v16h-3.5zM55,46h1.8v16h-1.8zM59.3,46h4.6v16h-4.6zM66.4,46h1.8v16h-1.8zM70.7,46h3v16h-3z" />
    </group>
</vector>
