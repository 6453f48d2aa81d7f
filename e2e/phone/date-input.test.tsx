import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

// The picker library's JavaScript runs unmocked. It looks up these native modules as it loads.
const openDialog = jest.fn();
Object.assign(NativeModules, {
  RNCDatePicker: { open: openDialog, dismiss: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { DateInput } = require('../../apps/phone/src/date-input');

const props = { mode: 'date', label: 'Day', value: '', text: 'Choose', style: {} };

async function openPicker() {
  const onChange = jest.fn();
  await render(<DateInput {...props} onChange={onChange} />);
  await fireEvent.press(screen.getByRole('button'));
  return onChange;
}

afterEach(() => void openDialog.mockReset());

if (Platform.OS === 'android') {
  test('a render does not reset the open dialog', async () => {
    openDialog.mockReturnValue(new Promise(() => {}));
    await openPicker();
    await screen.rerender(<DateInput {...props} onChange={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('the dialog’s selection is reported as a local calendar date', async () => {
    const timestamp = new Date('2027-03-31T23:50').getTime();
    openDialog.mockResolvedValue({ action: 'dateSetAction', timestamp });
    const onChange = await openPicker();
    await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-03-31'));
  });
} else {
  test('opening the wheel of an empty field selects its initial date', async () => {
    const onChange = await openPicker();
    expect(onChange).toHaveBeenCalledWith(expect.stringMatching(/^\d{4}-\d\d-\d\d$/));
  });
}
