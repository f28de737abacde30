import { Stack } from 'expo-router';
import { useColors } from '@/ui/theme';

/** Screens draw their own title bar. */
export function ScreenStack() {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
