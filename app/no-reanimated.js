// NativeWind loads reanimated only for animation and transition classes, which are turned off.
throw new Error(
  'This app has no reanimated: use no animation or transition class.',
);
