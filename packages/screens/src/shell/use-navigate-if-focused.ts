import { useNavigation } from 'expo-router';

/**
 * The returned function calls `navigate` only while this screen is focused. A slow save can finish
 * after the user has left its form, and `router` would then close the screen that they moved to.
 */
export function useNavigateIfFocused(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
