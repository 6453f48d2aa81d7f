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
import { standInDevice } from './device';

let server;
beforeEach(async () => {
  server = await outside.startServer();
});
afterEach(() => server.stop());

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
  await expectText('Resolved');
  await expectText(/^All sent/);
  await tap('Back');
  await signOut();

  await signIn('supervisor');
  await tap(new RegExp(ticketNo));
  await tap('Close');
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
