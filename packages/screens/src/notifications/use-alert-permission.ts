import { noop } from 'es-toolkit';
import { atom, useAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import type { AlertPermission } from '../device/alerts';
import { useDevice } from '../device/context';

const lastKnown = atom<AlertPermission | null>(null);

/** The permission is null until the device has answered, and is read again on each return to the app. */
export function useAlertPermission(): [AlertPermission | null, ask: () => Promise<void>] {
  const { alerts } = useDevice();
  const [permission, setPermission] = useAtom(lastKnown);

  const look = useCallback(
    () => alerts.permission().then(setPermission, noop),
    [alerts, setPermission],
  );
  useEffect(() => {
    void look();
    const returns = AppState.addEventListener('change', () => void look());
    return () => returns.remove();
  }, [look]);

  return [permission, useCallback(() => alerts.askPermission().then(look, noop), [alerts, look])];
}
