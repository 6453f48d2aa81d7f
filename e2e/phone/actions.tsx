import { SAMPLE_PASSWORD } from '@fsc/dev/sample/accounts';
import type { Device } from '@fsc/screens/device/device';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { providersFor } from '../../packages/screens/src/shell/providers';

configure({ asyncUtilTimeout: 30_000 });

const routes = getMockContext(`${__dirname}/../../packages/screens/src/routes`);

/** What `start(device)` registers, with the routes read from disk instead of by Metro. */
export async function launch(device: Device) {
  await render(<ExpoRoot context={routes} location="/" wrapper={providersFor(device)} />);
  // A real server answers when it likes, so React is told not to expect updates inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function tap(name: string | RegExp, role = 'button') {
  const [first] = await screen.findAllByRole(role, { name });
  await fireEvent.press(first);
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
