import { insert } from '@fsc/domain/changes/change';
import { addDays, dayOf, type Instant } from '@fsc/domain/time/calendar';
import type { Site } from '@fsc/domain/units/unit';
import { warrantyEndOf } from '@fsc/domain/units/warranty';
import { inJournal } from '@fsc/server/journal/journal';
import type { Services } from '@fsc/server/services';
import { models } from '../catalogues';
import { sampleId } from '../ids';
import { choose, roll } from './dice';

const installed = [
  { model: 'Helio 3 kW inverter', prefix: 'INV-71', count: 150 },
  { model: 'Helio 5 kW inverter', prefix: 'INV-72', count: 110 },
  { model: 'Arka 10 kW hybrid inverter', prefix: 'INV-73', count: 45 },
  { model: 'Arka 7.5 HP pump drive', prefix: 'PMP-74', count: 50 },
  { model: 'Tejas 540 W panel', prefix: 'PNL-75', count: 190 },
  { model: 'Urja 5 kWh battery', prefix: 'BAT-76', count: 65 },
] as const;

const givenNames = [
  'Amol',
  'Deepa',
  'Kavita',
  'Nitin',
  'Pooja',
  'Rahul',
  'Salma',
  'Tushar',
  'Uma',
  'Yusuf',
];
const surnames = [
  'Bhide',
  'Chavan',
  'Gokhale',
  'Kadam',
  'Khan',
  'More',
  'Naik',
  'Rane',
  'Sawant',
  'Wagh',
];

const towns = [
  { town: 'Aundh, Pune', region: 'Pune', lat: 18.56, lng: 73.81 },
  { town: 'Hadapsar, Pune', region: 'Pune', lat: 18.5, lng: 73.93 },
  { town: 'Chakan', region: 'Pune', lat: 18.76, lng: 73.86 },
  { town: 'Saswad', region: 'Pune', lat: 18.34, lng: 74.03 },
  { town: 'Satpur, Nashik', region: 'Nashik', lat: 19.99, lng: 73.73 },
  { town: 'Sinnar', region: 'Nashik', lat: 19.85, lng: 74 },
];

function siteOf(
  serialNo: string,
  model: keyof typeof models,
  now: Instant,
  timeZone: string,
): Site {
  const chance = (what: string): number => roll(serialNo, what);
  const { town, region, lat, lng } = choose(chance('town'), towns);
  const installDate = addDays(dayOf(now, timeZone), -150 - Math.floor(chance('age') * 1000));
  const customerId = sampleId('customer', serialNo);
  return {
    customer: {
      id: customerId,
      name: `${choose(chance('given'), givenNames)} ${choose(chance('surname'), surnames)}`,
      phone: `90000 ${serialNo.slice(-5)}`,
      address: `Plot ${Math.ceil(chance('plot') * 90)}, ${town}`,
      lat: lat + (chance('lat') - 0.5) / 50,
      lng: lng + (chance('lng') - 0.5) / 50,
      regionId: sampleId('region', region),
      createdAt: now,
    },
    unit: {
      id: sampleId('unit', serialNo),
      customerId,
      modelId: sampleId('model', model),
      serialNo,
      formerSerials: [],
      installDate,
      warrantyEnd: warrantyEndOf(installDate, models[model].warrantyMonths),
    },
  };
}

/** Adds the organisation's other customers in one batch, as an import does. Most never complain. */
export async function addInstalledBase(services: Services): Promise<Site[]> {
  const now = services.clock.now();
  const { timeZone } = services.settings.organisation;
  const sites = installed.flatMap(({ model, prefix, count }) =>
    Array.from({ length: count }, (_, index) =>
      siteOf(`${prefix}${100 + index}`, model, now, timeZone),
    ),
  );

  await inJournal(services, async (journal) => {
    const changes = sites.flatMap(({ customer, unit }) => [
      insert('customers', customer),
      insert('units', unit),
    ]);
    journal.record([{ action: 'importRows', changes }], { actorId: sampleId('user', 'admin') });
  });
  return sites;
}
