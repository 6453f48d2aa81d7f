import Joi from 'joi';
import { isAdmin } from '../access/permissions';
import { save, update } from '../changes/change';
import { command, type Context } from '../commands/command';
import { priority } from '../complaints/fields';
import { id, optional, text, wholeNumber } from '../input/fields';
import { refuse } from '../refusals';
import { limitFields } from '../work-logs/limit';
import type { Part, ProductModel, Region, ResolutionPhrase, SlaRule, TestPreset } from './records';

/** Rows are archived, never deleted: complaints and queued work may still name them. */
const archived = Joi.boolean().default(false);

function adminsOnly({ actor }: Context): boolean {
  return isAdmin(actor);
}

export const saveRegion = command<Region>({
  input: Joi.object({ id: id().required(), name: text('Name', 100).required() }),
  needs: (input) => ({ region: input.id }),
  allow: adminsOnly,
  decide: ({ region }, input) => [
    { action: 'saveRegion', changes: [save('regions', region, input)] },
  ],
});

export const saveModel = command<ProductModel>({
  input: Joi.object({
    id: id().required(),
    name: text('Name', 200).required(),
    manufacturer: optional(text('Manufacturer', 200)).default(null),
    warrantyMonths: wholeNumber('Warranty months', 0, 600).required(),
    archived,
  }),
  needs: (input) => ({ model: input.id }),
  allow: adminsOnly,
  decide: ({ model }, input) => [{ action: 'saveModel', changes: [save('models', model, input)] }],
});

export const savePart = command<Part>({
  input: Joi.object({
    id: id().required(),
    code: text('Code', 50).required(),
    name: text('Name', 200).required(),
    archived,
  }),
  needs: (input) => ({ part: input.id }),
  allow: adminsOnly,
  decide: ({ part }, input) => [{ action: 'savePart', changes: [save('parts', part, input)] }],
});

export const saveResolutionPhrase = command<ResolutionPhrase>({
  input: Joi.object({ id: id().required(), text: text('Phrase', 200).required(), archived }),
  needs: (input) => ({ resolutionPhrase: input.id }),
  allow: adminsOnly,
  decide: ({ resolutionPhrase }, input) => [
    {
      action: 'saveResolutionPhrase',
      changes: [save('resolutionPhrases', resolutionPhrase, input)],
    },
  ],
});

export const saveTestPreset = command<TestPreset>({
  input: Joi.object({
    id: id().required(),
    name: text('Name', 100).required(),
    unit: optional(text('Unit', 20)).default(null),
    ...limitFields,
    archived,
  }),
  needs: (input) => ({ testPreset: input.id }),
  allow: adminsOnly,
  decide({ testPreset }, input) {
    const { min, max } = input;
    if (min !== null && max !== null && max < min) return refuse('limits-crossed', 'max');
    return [{ action: 'saveTestPreset', changes: [save('testPresets', testPreset, input)] }];
  },
});

export const saveSlaRule = command<Omit<SlaRule, 'id'>>({
  input: Joi.object({
    priority: priority.required(),
    resolveHours: wholeNumber('Resolve hours', 1, 8760).required(),
  }),
  needs: (input) => ({ slaRule: input.priority }),
  allow: adminsOnly,
  decide({ slaRule }, { resolveHours }) {
    if (!slaRule) return refuse('unknown-record');
    return [{ action: 'saveSlaRule', changes: [update('slaRules', slaRule, { resolveHours })] }];
  },
});
