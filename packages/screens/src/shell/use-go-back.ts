import { router, useNavigation, usePathname } from 'expo-router';
import { useNavigateIfFocused } from './use-navigate-if-focused';

const RECORD_OF_A_FORM = /^\/(complaints|customers|units)\/[^/]+(?=\/)/;

/** Goes back. After a reload or a link only the list lies beneath, so a form goes to its record. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const record = RECORD_OF_A_FORM.exec(usePathname())?.[0];
  const navigateIfFocused = useNavigateIfFocused();

  function goBack(): void {
    const screensBeneath = navigation.getState()?.index ?? 0;
    if (record && screensBeneath <= 1) router.replace(record);
    else if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return () => navigateIfFocused(goBack);
}
