import { Stack } from 'expo-router';
import { useColors } from '@/ui/theme';

/** Screens draw their own title bar. */
export function ScreenStack() {
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle,
        // From iOS 26 a swipe anywhere goes back, and on the grid that is a stroke across days.
        ...(route.name === 'availability' && { fullScreenGestureEnabled: false }),
      })}
    />
  );
}
