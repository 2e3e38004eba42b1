<!-- The flame of src/assets/icons/mark.svg, scaled into the 66dp circle that no mask crops. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
        <path
            android:fillColor="#F2522E"
            android:fillType="evenOdd"
            android:pathData="M46 9C57 14 63 22 62 33C65.5 31.5 67.5 28.5 68.5 25C73 33 76 45 76 58C76 73.5 63.5 86 48 86C32.5 86 20 73.5 20 58C20 48 22.5 39 28 32C28.5 35 30 37.5 32.5 39C33 26 47.5 23 46 9ZM48 47.1L57.4 63.4L38.6 63.5ZM49.5 46.4L66.2 47.5L58.8 62.5ZM48.9 44.6L48.9 37L63.9 45.6ZM47.1 44.6L32.1 45.6L47.1 37ZM57.3 65.1L48 79L38.7 65.2ZM59.2 65.4L65.8 69.3L50.8 77.9ZM60 64L66.6 50.4L66.6 67.8ZM37.2 62.5L29.8 47.5L46.5 46.4ZM36 64L29.4 67.8L29.4 50.4ZM36.8 65.4L45.2 77.9L30.2 69.3Z" />
    </group>
</vector>
