import { router, useNavigation, usePathname } from 'expo-router';

const RECORD_OF_A_FORM = /^\/(complaints|customers|units)\/[^/]+(?=\/)/;

/** Goes back. After a reload or a link only the list lies beneath, so a form goes to its record. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const record = RECORD_OF_A_FORM.exec(usePathname())?.[0];
  return () => {
    // A slow save can finish after the user has left its form.
    if (!navigation.isFocused()) return;
    const screensBeneath = navigation.getState()?.index ?? 0;
    if (record && screensBeneath <= 1) router.replace(record);
    else if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
