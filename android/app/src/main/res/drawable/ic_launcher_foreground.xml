<!-- The paths of assets/icon.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.66"
        android:scaleY="0.66">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M42 58V32a15 15 0 0 1 30 0v26a2 2 0 0 1-2 2H44a2 2 0 0 1-2-2zM65 39a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5z" />
        <path
            android:fillColor="#FFC857"
            android:pathData="M49 64h17c5 3 9 6 9 11c0 7-9 12-19 16H24c14-5 32-11 32-18c0-3-3-6-7-9z" />
    </group>
</vector>
