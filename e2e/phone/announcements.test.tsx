import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner } from '../../packages/screens/src/kit/banner';
import { Labelled } from '../../packages/screens/src/kit/labelled';
import { showToast } from '../../packages/screens/src/kit/show-toast';

// A toast starts an auto-close timer, which would keep the Jest worker alive.
jest.useFakeTimers();

const announce = jest.mocked(AccessibilityInfo).announceForAccessibilityWithOptions;

afterEach(() => void announce.mockClear());

/** Android announces live regions itself, so only iOS expects a call. */
function expectAnnouncementOnIos(text: string) {
  const expectedCalls = Platform.OS === 'ios' ? [[text, { queue: true }]] : [];
  expect(announce.mock.calls).toEqual(expectedCalls);
}

test('a field error is sent to the screen reader only on iOS', async () => {
  await render(<Labelled label="Phone" error="Phone is required" />);
  expectAnnouncementOnIos('Phone is required');
});

test('a refusal banner is sent to the screen reader only on iOS', async () => {
  await render(<Banner tone="danger" text="Serial already in use" />);
  expectAnnouncementOnIos('Serial already in use');
});

test('a toast is sent to the screen reader only on iOS', () => {
  showToast('error', 'Not permitted', { description: 'Work logged' });
  expectAnnouncementOnIos('Not permitted. Work logged');
});

test('an informational banner is not announced', async () => {
  await render(<Banner tone="neutral" text="This corrects the record" />);
  expect(announce).not.toHaveBeenCalled();
});
