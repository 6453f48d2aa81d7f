import type { Complaint } from '@fsc/domain/complaints/complaint';
import type { parts } from '../catalogues';

export interface Fault extends Pick<Complaint, 'category' | 'description' | 'priority'> {
  /** How the serials start of the units that it strikes. */
  strikes: string;
  diagnosis: string;
  reading?: { testName: string; value: number; unit: string };
  remedy?: keyof typeof parts | 'swap';
  resolution: string;
}

const SWAPPED = 'Replaced the faulty unit and tested it';

export const faults: Fault[] = [
  {
    strikes: 'INV-72',
    priority: 'P1',
    category: 'not-working',
    description: 'The inverter shows a relay fault and will not connect.',
    diagnosis: 'The output relay has failed open.',
    reading: { testName: 'AC voltage', value: 0, unit: 'V' },
    remedy: 'swap',
    resolution: SWAPPED,
  },
  {
    strikes: 'INV',
    priority: 'P2',
    category: 'not-working',
    description: 'No generation since last night’s storm.',
    diagnosis: 'A string fuse is open after a surge.',
    remedy: 'FUSE-15',
    resolution: 'Replaced the blown fuse',
  },
  {
    strikes: 'INV',
    priority: 'P2',
    category: 'low-output',
    description: 'Generation is about half of what it was last month.',
    diagnosis: 'A connector on one string is loose.',
    resolution: 'Remade a loose DC connector',
  },
  {
    strikes: 'PMP',
    priority: 'P2',
    category: 'not-working',
    description: 'The pump cuts out with an over-temperature warning.',
    diagnosis: 'The cooling fan is choked with dust and has seized.',
    remedy: 'FAN-80',
    resolution: 'Fitted a new cooling fan',
  },
  {
    strikes: 'PNL',
    priority: 'P3',
    category: 'low-output',
    description: 'Output has fallen a little every week.',
    diagnosis: 'The array is coated with dust and droppings.',
    resolution: 'Cleaned the panels; output is back to normal',
  },
  {
    strikes: 'BAT',
    priority: 'P2',
    category: 'low-output',
    description: 'The battery runs flat within minutes of a power cut.',
    diagnosis: 'One cell group no longer holds a charge.',
    reading: { testName: 'Battery voltage', value: 42.6, unit: 'V' },
    remedy: 'swap',
    resolution: SWAPPED,
  },
  {
    strikes: 'INV',
    priority: 'P3',
    category: 'other',
    description: 'The monitoring app has stopped showing readings.',
    diagnosis: 'The inverter’s logger had hung.',
    resolution: 'Reset the inverter and cleared the fault',
  },
];
