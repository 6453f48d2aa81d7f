import type { RecordRef } from '@fsc/domain/commands/command';
import type { Site } from '@fsc/domain/units/unit';
import type { Services } from '@fsc/server/services';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Username } from '../accounts';
import { act } from '../act';
import { sampleId } from '../ids';
import { logComplaintAt } from '../job';
import { choose, roll } from './dice';
import { faults, type Fault } from './faults';
import { addInstalledBase } from './installed-base';

const JOBS = 90;
const [OLDEST_DAYS, NEWEST_DAYS] = [120, 3];
const typicalWaitHours = { P1: 9, P2: 22, P3: 50 };

interface PastJob {
  number: number;
  daysAgo: number;
  fault: Fault;
  site: Site;
  supervisor: Username;
  assignee: Username;
}

/** Oldest first, each on a unit of its own. */
function planJobs(sites: Site[]): PastJob[] {
  const untouched = new Set(sites);
  const ages = Array.from({ length: JOBS }, (_, number) => roll(number, 'age'));

  return ages
    .toSorted((a, b) => b - a)
    .map((age, number) => {
      const fault = choose(roll(number, 'fault'), faults);
      const prone = [...untouched].filter(({ unit }) => unit.serialNo.startsWith(fault.strikes));
      const site = choose(roll(number, 'site'), prone);
      untouched.delete(site);

      const isInPune = site.customer.regionId === sampleId('region', 'Pune');
      const technician = choose(roll(number, 'who'), ['technician', 'technician2'] as const);
      return {
        number,
        daysAgo: NEWEST_DAYS + age * (OLDEST_DAYS - NEWEST_DAYS),
        fault,
        site,
        supervisor: isInPune ? 'supervisor' : 'supervisor2',
        assignee: isInPune ? technician : 'supervisor2',
      };
    });
}

/** The older a swap is, the further its claim has got. */
async function pursueClaim(
  services: Services,
  { number, daysAgo, supervisor }: PastJob,
  swap: RecordRef,
): Promise<void> {
  if (daysAgo < 30) return;
  const verdict = roll(number, 'verdict') < 0.8 ? 'accepted' : 'rejected';
  await act(services, supervisor, 'updateClaim', {
    ...swap,
    status: daysAgo < 60 ? 'submitted' : verdict,
    reference: `RMA-${4100 + number * 7}`,
    unitReturned: daysAgo > 40,
  });
}

async function playJob(services: Services, past: PastJob): Promise<void> {
  const { number, daysAgo, fault, site, supervisor, assignee } = past;
  const problem = pick(fault, ['category', 'description', 'priority']);
  const report = { ...problem, supervisor, assignee, hoursAgo: daysAgo * 24 };
  const { createdAt: _made, ...customer } = site.customer;
  const unit = pick(site.unit, ['id', 'modelId', 'installDate']);
  const choice = { serialNo: site.unit.serialNo, customer, unit };
  const job = await logComplaintAt(services, `past ${number}`, report, choice);

  const wait = 1 - typicalWaitHours[fault.priority] * Math.log(1 - roll(number, 'wait'));
  job.wait(Math.min(wait, report.hoursAgo / 2));
  await job.arrive();
  await job.log({ type: 'diagnosis', text: fault.diagnosis });
  if (fault.reading) await job.log({ type: 'test', ...fault.reading, pass: false });

  if (fault.remedy && roll(number, 'in the van') < 0.3) {
    await job.leave('The spare must be fetched from the store');
    job.wait(20);
    await job.comeBack();
  }
  if (fault.remedy === 'swap') {
    await job.photo('defect');
    await pursueClaim(services, past, await job.swap(site.unit.serialNo.replace('-7', '-8')));
  } else if (fault.remedy) {
    await job.fitPart(await job.requestPart(fault.remedy, fault.diagnosis));
  }
  await job.resolve(fault.resolution);
  await job.close();
}

/** Four months of Closed jobs for the dashboard and the claims queue. Tests' samples have none. */
export async function addHistory(services: Services): Promise<void> {
  const { db } = services;
  const planned = planJobs(await addInstalledBase(services));

  // The past takes the numbers below the sample's own complaints, which so keep theirs.
  await db.rows(sql`select setval('ticket_numbers', nextval('ticket_numbers') - ${JOBS}, false)`);
  for (const past of planned) await playJob(services, past);
  // Everyone dealt with these at the time.
  await db.rows(sql`delete from notifications`);
}
