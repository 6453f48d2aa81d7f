import type { Job, Report } from './job';

export interface Story extends Report {
  work?: (job: Job) => Promise<void>;
}

/** Oldest first, so that ticket numbers rise with time. Tests find each by its name here. */
export const stories = {
  closedWithFuse: {
    serialNo: 'INV-20931',
    hoursAgo: 24 * 75,
    assignee: 'technician2',
    priority: 'P2',
    category: 'not-working',
    description: 'No generation since the thunderstorm. The display is blank.',
    async work(job) {
      job.wait(20);
      await job.arrive();
      await job.log({ type: 'diagnosis', text: 'String 1 fuse is open after a surge.' });
      await job.fitPart(await job.requestPart('FUSE-15', 'Blown by the surge'));
      await job.resolve('Replaced the blown fuse');
      await job.close();
    },
  },
  closedWithSwap: {
    serialNo: 'INV-27755',
    hoursAgo: 24 * 12,
    assignee: 'technician',
    priority: 'P1',
    category: 'not-working',
    description: 'Inverter shows a relay fault and the milk chiller is running on the grid.',
    async work(job) {
      job.wait(5);
      await job.arrive();
      await job.photo('defect');
      await job.log({ type: 'test', testName: 'AC voltage', value: 0, unit: 'V', pass: false });
      await job.log({ type: 'diagnosis', text: 'The output relay has failed open.' });
      await job.swap('INV-41062');
      await job.resolve('Replaced the faulty unit and tested it');
      await job.close();
    },
  },
  breached: {
    serialNo: 'PMP-40566',
    hoursAgo: 80,
    assignee: 'technician2',
    priority: 'P2',
    category: 'not-working',
    description: 'The pump stops after ten minutes with an over-temperature warning.',
    async work(job) {
      job.wait(26);
      await job.arrive();
      await job.log({ type: 'diagnosis', text: 'The cooling fan has seized.' });
      await job.requestPart('FAN-80', 'The fan has seized');
      await job.leave('Needs a new fan');
    },
  },
  resolved: {
    serialNo: 'INV-22410',
    hoursAgo: 50,
    assignee: 'technician',
    priority: 'P2',
    category: 'low-output',
    description: 'Daily generation has dropped from 13 units to about 6.',
    async work(job) {
      job.wait(44);
      await job.arrive();
      await job.photo('defect');
      await job.log({ type: 'diagnosis', text: 'A connector on string 2 is loose and scorched.' });
      await job.log({ type: 'test', testName: 'String Voc', value: 296.4, unit: 'V', pass: true });
      await job.photo('repair');
      await job.resolve('Remade a loose DC connector');
    },
  },
  nashikInProgress: {
    serialNo: 'INV-60218',
    hoursAgo: 40,
    supervisor: 'supervisor2',
    assignee: 'supervisor2',
    priority: 'P2',
    category: 'low-output',
    description: 'Output is capped at 6 kW even at noon.',
    work: (job) => job.arrive(),
  },
  lowPriority: {
    serialNo: 'PNL-5540-0187',
    hoursAgo: 30,
    assignee: 'technician',
    priority: 'P3',
    category: 'damage',
    description: 'A cricket ball cracked the glass of one panel above the library.',
  },
  outOfWarranty: {
    serialNo: 'BAT-77120',
    hoursAgo: 28,
    assignee: 'technician',
    priority: 'P2',
    category: 'not-working',
    description: 'The battery gives under ten minutes of backup during power cuts.',
    async work(job) {
      job.wait(22);
      await job.arrive();
      await job.log({
        type: 'test',
        testName: 'Battery voltage',
        value: 41.2,
        unit: 'V',
        pass: false,
      });
      await job.leave('One cell group is dead. The pack must be replaced');
    },
  },
  inProgress: {
    serialNo: 'INV-31877',
    hoursAgo: 19,
    assignee: 'technician',
    priority: 'P1',
    category: 'not-working',
    description:
      'The inverter trips with an isolation fault every morning, and the lifts lose backup.',
    async work(job) {
      job.wait(18);
      await job.arrive();
      await job.photo('defect');
      await job.log({
        type: 'diagnosis',
        text: 'Water has got into the DC junction box on wing B.',
      });
    },
  },
  open: {
    serialNo: 'INV-20931',
    hoursAgo: 6,
    assignee: 'technician',
    priority: 'P2',
    category: 'low-output',
    description: 'The app shows about half the usual generation this week.',
    work: (job) => job.planVisit(5, 'Measure both strings and check for shading'),
  },
  nashikUnassigned: {
    serialNo: 'PMP-61930',
    hoursAgo: 3,
    supervisor: 'supervisor2',
    priority: 'P2',
    category: 'damage',
    description: 'Rats have chewed through the cable between the array and the drive.',
  },
  unassigned: {
    serialNo: 'INV-18204',
    hoursAgo: 1,
    priority: 'P3',
    category: 'other',
    description: 'The monitoring app has shown nothing since the Wi-Fi router was changed.',
  },
} satisfies Record<string, Story>;
