<?xml version="1.0" encoding="utf-8"?>
<!-- The 512-unit logo is centered in the viewport, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="844"
    android:viewportHeight="844">
    <group android:translateX="166" android:translateY="166">
        <path
            android:pathData="M76 156V112A36 36 0 0 1 112 76H156M356 76H400A36 36 0 0 1 436 112V156M436 356V400A36 36 0 0 1 400 436H356"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="24" />
    </group>
    <group
        android:rotation="45"
        android:scaleX="1.04"
        android:scaleY="1.04"
        android:translateX="392"
        android:translateY="452">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M0-186C76-186 130-132 130-60C130 4 88 42 52 78C34 96 22 110 22 130V186A14 14 0 0 1 8 200H-8A14 14 0 0 1-22 186V130C-22 110-34 96-52 78C-88 42-130 4-130-60C-130-132-76-186 0-186ZM-30 62Q0 69 30 62L0 100ZM15.9 -145.5a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM61.9 -112.1a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM79.5 -58a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM61.9 -3.9a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM15.9 29.5a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM-40.9 29.5a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM-86.9 -3.9a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM-104.5 -58a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM-86.9 -112.1a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM-40.9 -145.5a12.5 12.5 0 1 0 25 0a12.5 12.5 0 1 0 -25 0ZM-60 -58a60 60 0 1 0 120 0a60 60 0 1 0 -120 0Z" />
        <path
            android:pathData="M-25.5-32.5A36 36 0 0 1-25.5-83.5"
            android:strokeColor="#F1D48D"
            android:strokeLineCap="round"
            android:strokeWidth="15" />
    </group>
</vector>
