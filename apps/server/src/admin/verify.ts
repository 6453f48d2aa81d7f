import type { Command } from 'commander';
import { verifyComplaints, type Verdict } from '../audit/verify';
import type { Services } from '../services';
import { SetupError } from '../setup-error';
import { withServices } from './with-services';

/** `sc-100002` and `100002` both mean SC-100002. */
function asTicketNo(typed: string): string {
  return typed
    .trim()
    .toUpperCase()
    .replace(/^(?=\d)/, 'SC-');
}

/** A report names the event that it was printed at, so its hash can be found in this list. */
function listChain({ chain }: Verdict): void {
  for (const { seq, hash, action } of chain) {
    console.log(`${String(seq).padStart(4)}  ${hash}  ${action}`);
  }
}

async function verify(services: Services, ticketNo: string | undefined): Promise<void> {
  const totals = { Complaints: 0, 'audit events': 0, files: 0, faults: 0 };

  for await (const verdict of verifyComplaints(services, { ticketNo })) {
    if (ticketNo) listChain(verdict);
    for (const fault of verdict.faults) console.log(`${verdict.ticketNo}: ${fault}`);
    totals.Complaints += 1;
    totals['audit events'] += verdict.chain.length;
    totals.files += verdict.fileCount;
    totals.faults += verdict.faults.length;
  }

  if (ticketNo && totals.Complaints === 0) {
    throw new SetupError(`No complaint has the ticket number ${ticketNo}.`);
  }
  const counts = Object.entries(totals).map(([noun, count]) => `${noun}: ${count}`);
  console.log(`${totals.faults > 0 ? 'FAILED' : 'OK'}. ${counts.join(', ')}.`);
  if (totals.faults > 0) process.exitCode = 1;
}

export function verifySubcommand(program: Command): void {
  program
    .command('verify')
    .description('recompute audit chains, re-hash files, and name whatever was altered or lost')
    .argument('[ticket]', 'check one complaint, such as SC-100002, and list its chain', asTicketNo)
    .action((ticketNo?: string) =>
      withServices((services) => verify(services, ticketNo), { usesTimeZone: false }),
    );
}
