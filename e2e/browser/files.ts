import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { tap } from './actions';

export async function chooseFile(page: Page, action: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, action)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function download(page: Page, action: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, action)]);
  return readFile(await file.path(), 'utf8');
}
