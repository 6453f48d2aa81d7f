import { router, usePathname } from 'expo-router';

/** Goes back or, on a screen that was opened by its address, up to its complaint or the list. */
export function useGoBack(): () => void {
  const pathname = usePathname();
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(/^\/complaints\/[^/]+(?=\/)/.exec(pathname)?.[0] ?? '/');
  };
}
