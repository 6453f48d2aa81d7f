import type { Person } from '../accounts/user';
import type { Priority } from '../complaints/complaint';
import type { TestLimit } from '../work-logs/limit';

export interface Region {
  id: string;
  name: string;
}

export interface ProductModel {
  id: string;
  name: string;
  manufacturer: string | null;
  warrantyMonths: number;
  archived: boolean;
}

export interface Part {
  id: string;
  code: string;
  name: string;
  archived: boolean;
}

export interface SlaRule {
  id: string;
  priority: Priority;
  resolveHours: number;
}

export interface ResolutionPhrase {
  id: string;
  text: string;
  archived: boolean;
}

export interface TestPreset extends Omit<TestLimit, 'expected'> {
  id: string;
  name: string;
  unit: string | null;
  archived: boolean;
}

/** The reference lists that every device keeps for working offline. */
export interface Catalogues {
  regions: Region;
  models: ProductModel;
  parts: Part;
  slaRules: SlaRule;
  resolutionPhrases: ResolutionPhrase;
  testPresets: TestPreset;
  people: Person;
}

export type CatalogueName = keyof Catalogues;
