import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import { DeviceContext } from '@fsc/screens/device/context';
import type { Device } from '@fsc/screens/device/device';
import { configure, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useClearedAlerts } from '../../packages/screens/src/notifications/use-alerts';
import { providersFor } from '../../packages/screens/src/shell/providers';
import { standInAlerts } from './alerts';

// With an empty Jest cache, a screen's first render also transforms the modules that it loads.
configure({ asyncUtilTimeout: 120_000 });

/**
 * A toast's auto-close timer is in a module-level store, so it outlives the unmounted app and keeps
 * the Jest worker alive. This clears it with the hook that the app runs after sign-out.
 */
async function dismissToasts() {
  const device = { alerts: standInAlerts() };
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  const { unmount } = await renderHook(useClearedAlerts, { wrapper });
  await unmount();
}

afterEach(dismissToasts);

const routes = getMockContext(`${__dirname}/../../packages/screens/src/routes`);

/** What `start(device)` registers, with the routes read from disk instead of by Metro. */
export async function launch(device: Device) {
  await render(<ExpoRoot context={routes} location="/" wrapper={providersFor(device)} />);
  // A real server answers when it likes, so React is told not to expect updates inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function tap(name: string | RegExp, role = 'button') {
  // A disabled or busy button ignores a press.
  const query = { name, disabled: false, busy: false };
  await screen.findAllByRole(role, query);
  // `findAllByRole` yields before it resolves, and a sync can unmount its result in that interval.
  const [element] = screen.getAllByRole(role, query);
  await fireEvent.press(element);
}

export function openTab(name: string) {
  return tap(name, 'tab');
}

export function choose(name: string | RegExp) {
  return tap(name, 'radio');
}

export async function fill(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(words: string | RegExp) {
  expect(await screen.findAllByText(words)).not.toHaveLength(0);
}

export async function signIn(username: string) {
  await fill('Username', username);
  await fill('Password', SAMPLE_PASSWORD);
  await tap('Sign in');
  await expectText(/^All sent/);
}

export async function signOut() {
  await tap('More');
  await tap('Sign out');
  await screen.findByLabelText('Username');
}

export async function drawSignature() {
  const pad = await screen.findByLabelText('Signature pad');
  const touch = (step: number) => ({
    nativeEvent: { locationX: 40 + step * 25, locationY: step % 2 ? 40 : 130 },
  });
  await fireEvent(pad, 'responderGrant', touch(0));
  for (let step = 1; step <= 8; step += 1) await fireEvent(pad, 'responderMove', touch(step));
  await fireEvent(pad, 'responderRelease');
}
