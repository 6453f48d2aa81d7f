import type { CatalogueName, Catalogues } from '@fsc/domain/catalogues/records';
import type { CommandName } from '@fsc/domain/commands/registry';
import { limitInWords } from '@fsc/domain/work-logs/limit';
import { compact } from 'es-toolkit';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Package from 'lucide-react-native/icons/package';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { TextField } from '../forms/fields';
import { NumberField } from '../forms/number-field';
import type { Values } from '../forms/use-form';
import type { ListedRow } from './admin-list';
import type { Section } from './section';

/** All that sets one catalogue apart. The list and the editor are the same for each. */
export interface CatalogueSection<Name extends CatalogueName = CatalogueName> extends Section {
  catalogue: Name;
  command: CommandName;
  describe(row: Catalogues[Name]): Pick<ListedRow, 'label' | 'detail'>;
  fields: ReactNode;
  /** For a command that does not take the whole row. */
  toInput?: (values: Values) => Values;
}

const regions: CatalogueSection<'regions'> = {
  path: 'regions',
  title: 'Regions',
  icon: MapPinned,
  purpose: 'The areas that supervisors run',
  addLabel: 'New region',
  catalogue: 'regions',
  command: 'saveRegion',
  describe: ({ name }) => ({ label: name }),
  fields: <TextField name="name" label="Name" autoCapitalize="words" />,
};

const slaRules: CatalogueSection<'slaRules'> = {
  path: 'sla-rules',
  title: 'SLA rules',
  icon: Timer,
  purpose: 'The hours to resolve each priority',
  catalogue: 'slaRules',
  command: 'saveSlaRule',
  describe: ({ priority, resolveHours }) => ({
    label: priority,
    detail: `Resolve within ${resolveHours} h`,
  }),
  fields: (
    <TextField
      name="resolveHours"
      label="Resolve hours"
      hint="Complaints that are already logged keep their deadlines."
      inputMode="numeric"
    />
  ),
  toInput: ({ priority, resolveHours }) => ({ priority, resolveHours }),
};

const models: CatalogueSection<'models'> = {
  path: 'models',
  title: 'Product models',
  icon: SolarPanel,
  purpose: 'Makers and warranty periods',
  addLabel: 'New model',
  catalogue: 'models',
  command: 'saveModel',
  describe: ({ name, manufacturer, warrantyMonths }) => ({
    label: name,
    detail: compact([manufacturer, `${warrantyMonths}-month warranty`]).join(' · '),
  }),
  fields: (
    <>
      <TextField name="name" label="Name" />
      <TextField
        name="manufacturer"
        label="Manufacturer"
        hint="Warranty claims are grouped by it."
        autoCapitalize="words"
      />
      <TextField
        name="warrantyMonths"
        label="Warranty months"
        hint="Units that are already installed keep their warranty end."
        inputMode="numeric"
      />
    </>
  ),
};

const parts: CatalogueSection<'parts'> = {
  path: 'parts',
  title: 'Parts',
  icon: Package,
  purpose: 'Spares for technicians to request',
  addLabel: 'New part',
  catalogue: 'parts',
  command: 'savePart',
  describe: ({ name, code }) => ({ label: name, detail: code }),
  fields: (
    <>
      <TextField name="name" label="Name" />
      <TextField name="code" label="Code" autoCapitalize="characters" autoCorrect={false} />
    </>
  ),
};

const phrases: CatalogueSection<'resolutionPhrases'> = {
  path: 'phrases',
  title: 'Resolution phrases',
  icon: MessageSquareText,
  purpose: 'Common fixes, logged with one tap',
  addLabel: 'New phrase',
  catalogue: 'resolutionPhrases',
  command: 'saveResolutionPhrase',
  describe: ({ text }) => ({ label: text }),
  fields: <TextField name="text" label="Phrase" hint="The customer reads it before signing." />,
};

const presets: CatalogueSection<'testPresets'> = {
  path: 'test-presets',
  title: 'Test presets',
  icon: Gauge,
  purpose: 'Readings, with their units and limits',
  addLabel: 'New preset',
  catalogue: 'testPresets',
  command: 'saveTestPreset',
  describe({ name, unit, ...limit }) {
    const words = limitInWords({ ...limit, expected: null }, unit);
    return { label: name, detail: compact([unit, words || 'no limit']).join(' · ') };
  },
  fields: (
    <>
      <TextField name="name" label="Name" />
      <TextField
        name="unit"
        label="Unit"
        hint="Optional"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NumberField name="min" label="Lowest value that passes" hint="Optional" />
      <NumberField name="max" label="Highest value that passes" hint="Optional" />
      <TextField
        name="tolerancePercent"
        label="Tolerance (%)"
        hint="Optional. It applies around the value that the technician expects."
        inputMode="decimal"
      />
    </>
  ),
};

export const ruleSections: CatalogueSection[] = [regions, slaRules];
export const listSections: CatalogueSection[] = [models, parts, phrases, presets];
