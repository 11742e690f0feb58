<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="176"
    android:viewportHeight="176">
    <group android:translateX="40" android:translateY="40">
        <path
            android:fillColor="#19C8FF"
            android:fillType="evenOdd"
            android:pathData="M48 5L84 17v28c0 23-15 39-36 46C27 84 12 68 12 45V17z" />
        <path
            android:fillColor="#070D1C"
            android:fillType="evenOdd"
            android:pathData="M20 27c11 5 19 4 29 3 9-1 15 4 16 11l13 5-13 3c-2 5-5 8-5 13 0 7 1 13-1 21l-11 6c-9-3-16-8-22-15 8-6 13-13 13-24 0-5 0-9 2-12-9-1-16-4-21-11z" />
        <path
            android:fillColor="#FF6B6B"
            android:fillType="evenOdd"
            android:pathData="M51.8 41a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0z" />
    </group>
</vector>
