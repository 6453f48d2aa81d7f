import { expect } from '@playwright/test';
import {
  button,
  choose,
  drawSignature,
  expectAllSent,
  field,
  openTab,
  pick,
  status,
  tap,
  text,
} from './actions';
import { DESK, test } from './fixtures';

test('a complaint goes from logged to Closed between a desk and a phone', async ({ open }) => {
  const desk = await open('supervisor', { viewport: DESK });
  const phone = await open('newcomer');

  await tap(desk, 'New complaint');
  await field(desk, 'Find a customer or unit').fill('annapurna');
  await tap(desk, /^Annapurna Dairy/);
  await choose(desk, 'Low output');
  await field(desk, 'Description').fill('Half the usual output since Monday.');
  await pick(desk, 'Assignee', 'Sneha Jadhav');
  await tap(desk, 'Save complaint');
  await openTab(desk, 'Work log');

  await tap(phone, /^SC-\d+.*Annapurna Dairy/);
  await tap(phone, 'Start');
  await openTab(phone, 'Work log');
  await tap(phone, 'Add entry');
  await choose(phone, 'Resolution');
  await field(phone, 'Details').fill('Washed the dust off the array');
  await tap(phone, 'Save entry');
  await expect(text(desk, 'Washed the dust off the array')).toBeVisible();

  await openTab(phone, 'Sign-off');
  await tap(phone, 'Take sign-off');
  await expect(text(phone, 'Work done: Washed the dust off the array')).toBeVisible();
  await drawSignature(phone);
  await tap(phone, 'Save signature');
  await button(phone, 'Resolve').first().click();
  await expectAllSent(phone);

  await button(desk, 'Close').first().click();
  await expect(status(phone)).toContainText('Closed');
  await openTab(phone, 'Overview');
  await tap(phone, 'Audit timeline');
  await expect(text(phone, /^(Open|In-Progress|Resolved) to /)).toHaveText([
    'Open to In-Progress',
    'In-Progress to Resolved',
    'Resolved to Closed',
  ]);
});
