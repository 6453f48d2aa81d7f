import type { SiteChoice } from '@fsc/domain/complaints/site-choice';
import { addDays, type Day } from '@fsc/domain/time/calendar';
import type { RegionName } from './accounts';
import type { models } from './catalogues';
import { sampleId } from './ids';

interface SampleSite {
  name: string;
  phone: string;
  address: string;
  pin?: [lat: number, lng: number];
  region?: RegionName;
  model: keyof typeof models;
  ageInDays: number;
  warrantyEndedYesterday?: boolean;
}

/** Invented customers, by the serial that their unit was installed with. */
const sites = {
  'INV-20931': {
    name: 'Sunita Joshi',
    phone: '+91 98220 10431',
    address: '14 Mayur Colony, Kothrud, Pune',
    pin: [18.5074, 73.8177],
    model: 'Helio 5 kW inverter',
    ageInDays: 700,
  },
  'INV-31877': {
    name: 'Green Meadows Housing Society',
    phone: '020 2729 4410',
    address: 'Baner Road, Baner, Pune',
    pin: [18.559, 73.7868],
    model: 'Arka 10 kW hybrid inverter',
    ageInDays: 420,
  },
  'BAT-77120': {
    name: 'Dr Farida Irani',
    phone: '98900 22718',
    address: '3 North Main Road, Koregaon Park, Pune',
    pin: [18.5392, 73.8939],
    model: 'Urja 5 kWh battery',
    ageInDays: 1097,
    warrantyEndedYesterday: true,
  },
  'PMP-40566': {
    name: 'गणेश शिंदे',
    phone: '97650 88102',
    address: 'Shinde Mala, Jejuri Road, Saswad',
    pin: [18.3435, 74.031],
    model: 'Arka 7.5 HP pump drive',
    ageInDays: 260,
  },
  'PNL-5540-0187': {
    name: 'Vidya Niketan School',
    phone: '020 2742 1180',
    address: 'Sector 24, Nigdi, Pimpri',
    pin: [18.6571, 73.7707],
    model: 'Tejas 540 W panel',
    ageInDays: 910,
  },
  'INV-18204': {
    name: 'Mahesh Kale',
    phone: '94220 67315',
    address: '22 Station Road, Talegaon Dabhade',
    model: 'Helio 3 kW inverter',
    ageInDays: 1300,
  },
  'INV-27755': {
    name: 'Annapurna Dairy',
    phone: '98500 41276',
    address: 'Plot 41, MIDC, Chakan',
    pin: [18.7606, 73.8635],
    model: 'Helio 5 kW inverter',
    ageInDays: 540,
  },
  'INV-22410': {
    name: 'Priya Nair',
    phone: '99700 35584',
    address: '8 Magarpatta Road, Hadapsar, Pune',
    pin: [18.5089, 73.926],
    model: 'Helio 3 kW inverter',
    ageInDays: 610,
  },
  'INV-60218': {
    name: 'Godavari Cold Storage',
    phone: '0253 235 0917',
    address: 'Ambad MIDC, Nashik',
    pin: [19.9507, 73.7399],
    region: 'Nashik',
    model: 'Arka 10 kW hybrid inverter',
    ageInDays: 380,
  },
  'PMP-61930': {
    name: 'Lata Gaikwad',
    phone: '98230 77046',
    address: 'Gaikwad Vineyard, Ozar',
    pin: [20.0947, 73.9282],
    region: 'Nashik',
    model: 'Arka 7.5 HP pump drive',
    ageInDays: 150,
  },
} satisfies Record<string, SampleSite>;

export type SampleSerial = keyof typeof sites;

export function siteChoice(serialNo: SampleSerial, today: Day): Required<SiteChoice> {
  const site: SampleSite = sites[serialNo];
  const { name, phone, address, pin: [lat, lng] = [], region = 'Pune' } = site;
  const regionId = sampleId('region', region);
  return {
    serialNo,
    customer: { id: sampleId('customer', name), name, phone, address, lat, lng, regionId },
    unit: {
      id: sampleId('unit', serialNo),
      modelId: sampleId('model', site.model),
      installDate: addDays(today, -site.ageInDays),
      warrantyEnd: site.warrantyEndedYesterday ? addDays(today, -1) : null,
    },
  };
}
