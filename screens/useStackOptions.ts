import { useReducedMotion } from 'react-native-reanimated';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Pages draw their own headers, and fade for users who ask for less motion. */
export default function useStackOptions(): NativeStackNavigationOptions {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return { headerShown: false, animation };
}
