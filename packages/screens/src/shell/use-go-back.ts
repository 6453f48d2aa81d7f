import { router, usePathname } from 'expo-router';

/** Goes back or, on a screen that was opened by its address, up to its record or the list. */
export function useGoBack(): () => void {
  const pathname = usePathname();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(/^\/(complaints|customers|units)\/[^/]+(?=\/)/.exec(pathname)?.[0] ?? '/');
  };
}
