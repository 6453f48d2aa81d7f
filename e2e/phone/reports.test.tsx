import { waitFor } from '@testing-library/react-native';
import { expectText, launch, signIn, tap } from './actions';
import { standInDevice } from './device';

let server;
beforeEach(async () => {
  server = await outside.startServer();
});
afterEach(() => server.stop());

test('a supervisor’s phone shows the dashboard and a claim, and prints its report', async () => {
  const device = standInDevice(server.url);
  await launch(device);
  await signIn('supervisor');

  await tap('More');
  await tap('Dashboard');
  await expectText('Failures by model');
  await tap('Back');

  await tap('Claims');
  await tap(/^Helio 5 kW inverter/);
  await tap('Open the complaint');
  await tap('Service report');
  await waitFor(() =>
    expect(device.print).toHaveBeenCalledWith({
      title: 'Service report SC-100002',
      html: expect.stringContaining('Annapurna Dairy'),
    }),
  );
});
