import { screen, waitFor } from '@testing-library/react-native';
import {
  choose,
  drawSignature,
  expectText,
  fill,
  launch,
  openTab,
  signIn,
  signOut,
  tap,
} from './actions';
import { standInAlerts } from './alerts';
import { standInDevice } from './device';

let server;
beforeEach(async () => {
  server = await outside.startServer();
});
afterEach(() => server.stop());

/** "All sent" also shows before a command is queued, so only the server can confirm a change. */
async function waitForServerStatus(complaintId: string, expectedStatus: string) {
  const admin = await server.as('admin');
  await waitFor(async () => {
    expect((await admin.complaint(complaintId)).status).toBe(expectedStatus);
  });
}

test('a complaint goes from logged to Closed on a shared phone', async () => {
  await launch(standInDevice(server.url));

  await signIn('supervisor');
  await tap('New complaint');
  await fill('Find a customer or unit', 'annapurna');
  await tap(/^Annapurna Dairy/);
  await choose('Low output');
  await fill('Description', 'Half the usual output since Monday.');
  await tap(/^Assignee: /);
  await tap(/^Sneha Jadhav/);
  await tap('Save complaint');
  await expectText('Half the usual output since Monday.');
  await expectText(/^All sent/);
  const [{ id, ticketNo }] = await server.services.db.rows({
    text: 'select id, ticket_no as "ticketNo" from complaints order by ticket_no desc limit 1',
  });
  await tap('Back');
  await signOut();

  await signIn('newcomer');
  await tap(new RegExp(ticketNo));
  await tap('Start');
  await openTab('Work log');
  await tap('Add entry');
  await choose('Resolution');
  await fill('Details', 'Washed the dust off the array');
  await tap('Save entry');
  await openTab('Sign-off');
  await tap('Take sign-off');
  await expectText(/Washed the dust off the array/);
  await drawSignature();
  await tap('Save signature');
  await tap('Resolve');
  await waitForServerStatus(id, 'Resolved');
  await expectText('Resolved');
  await expectText(/^All sent/);
  await tap('Back');
  await signOut();

  await signIn('supervisor');
  await tap(new RegExp(ticketNo));
  await tap('Close');
  await waitForServerStatus(id, 'Closed');
  await expectText('Closed');
  await expectText(/^All sent/);

  const complaint = await (await server.as('admin')).complaint(id);
  expect(complaint.audit.map(({ action, toStatus }) => toStatus ?? action)).toEqual([
    'Open',
    'assignComplaint',
    'InProgress',
    'addWorkLog',
    'recordSignOff',
    'Resolved',
    'Closed',
  ]);
});

test('each of the six tabs shows its records', async () => {
  await launch(standInDevice(server.url));
  await signIn('technician');
  await tap(/Annapurna Dairy/);

  const tabs = {
    Visits: /Replaced the faulty unit/,
    'Work log': 'The output relay has failed open.',
    Evidence: /Defect/,
    Parts: /INV-41062/,
    'Sign-off': /^Work done/,
    Overview: /milk chiller/,
  };
  for (const [tab, words] of Object.entries(tabs)) {
    await openTab(tab);
    expect(await screen.findByRole('tab', { selected: true })).toHaveTextContent(tab);
    await expectText(words);
  }
});

test('a tap that launches the app opens its complaint after sign-in, over the list', async () => {
  const alerts = standInAlerts({ id: 'a reminder', complaintId: outside.complaintId('open') });
  await launch({ ...standInDevice(server.url), alerts });
  await signIn('technician');
  await expectText('The app shows about half the usual generation this week.');

  await tap('Back');
  await screen.findByRole('heading', { name: 'Complaints' });
  expect(screen.queryByRole('tab', { name: 'Overview' })).toBeNull();
});

test('signing out cancels visit reminders and empties the tray', async () => {
  const device = standInDevice(server.url);
  const { tray, alarmsSet } = device.alerts;
  const titles = () => [...alarmsSet.values(), ...tray].map(({ title }) => title);
  await launch(device);
  await screen.findByLabelText('Username');
  expect(await device.alerts.permission()).toBe('undecided');

  await signIn('technician');
  await outside.assignNew(server, 'technician');
  await waitFor(() => expect(titles()).toEqual(['Visit coming up', 'New assignment']));

  await signOut();
  await waitFor(() => expect(titles()).toEqual([]));
});
