<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-10">
        <path
            android:pathData="M14,22 h4 c12,0 12,20 24,20 h7 m-6,-6 l6,6 l-6,6"
            android:strokeAlpha="0.55"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M14,42 h4 c12,0 12,-20 24,-20 h7 m-6,-6 l6,6 l-6,6"
            android:strokeAlpha="1"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
