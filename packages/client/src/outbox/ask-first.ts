import { commands } from '@fsc/domain/commands/registry';
import type { Refusal, RefusalCode } from '@fsc/domain/refusals';
import { delay } from 'es-toolkit';
import { refusalOf } from '../http/api';
import type { Workspace } from '../workspace';
import { sortPending, type OutboxEntry } from './entry';

const PATIENCE_MS = 2500;
const SERIAL_VERDICTS = new Set<RefusalCode>(['serial-in-use', 'unknown-serial']);

/**
 * Only the server knows every serial, so a command that names one asks it first, and the refusal
 * appears beside the field. With no quick answer, or with earlier work still to be sent, the
 * command passes provisionally.
 */
export async function askServerFirst(
  { store, state, api, isOnline }: Workspace,
  sync: () => Promise<void>,
  { name, input }: Pick<OutboxEntry, 'name' | 'input'>,
): Promise<Refusal | undefined> {
  const command = commands[name];
  const complaint = store.get(state.view).complaints.get(command.complaintIdOf(input) ?? '');
  if (!command.needs?.(input, complaint).siteBySerial || !store.get(isOnline)) return undefined;

  const hasEarlierWork = (): boolean => sortPending(store.get(state.unsent)).ready.length > 0;

  async function ask(): Promise<Refusal | undefined> {
    if (hasEarlierWork()) await sync();
    if (hasEarlierWork()) return undefined;
    return api.post(`/api/commands/${name}?dryRun=true`, input).then(() => undefined, refusalOf);
  }

  const refusal = await Promise.race([ask(), delay(PATIENCE_MS)]);
  return refusal && SERIAL_VERDICTS.has(refusal.code) ? refusal : undefined;
}
