import Joi from 'joi';
import { mayWorkOn } from '../access/permissions';
import { insert } from '../changes/change';
import { complaintCommand, type RecordRef } from '../commands/command';
import { recordRef } from '../complaints/fields';
import { oneOf, optional, saying, text } from '../input/fields';
import { reopenCountSeen, roundOf } from '../status/reopen-count';
import { measuredValue, testLimit } from './limit';
import {
  noTestResult,
  workLogLabels,
  workLogTypes,
  type TestResult,
  type WorkLogType,
} from './work-log';

interface NewWorkLog extends RecordRef, Partial<TestResult> {
  type: WorkLogType;
  text?: string | null;
  reopenCount?: number;
}

/** A field with one rule on test results and another, by default being dropped, on other types. */
function onTests(schema: Joi.Schema, otherwise: Joi.Schema = Joi.any().strip()): Joi.Schema {
  // oxlint-disable-next-line unicorn/no-thenable -- joi's name for the matching branch
  return Joi.when('type', { is: 'test', then: schema, otherwise });
}

const details = text('Details', 4000);

export const addWorkLog = complaintCommand<NewWorkLog>({
  input: Joi.object({
    ...recordRef,
    type: oneOf('Type must be note, diagnosis, test or resolution', workLogTypes).required(),
    text: onTests(optional(details), details.required()),
    testName: onTests(text('Test name', 100).required()),
    value: onTests(measuredValue),
    unit: onTests(optional(text('Unit', 20))),
    testLimit: onTests(testLimit),
    pass: onTests(saying('Choose pass or fail', Joi.boolean().required())),
    reopenCount: reopenCountSeen,
  }),
  adds: 'workLogs',
  allow: mayWorkOn,
  decide({ actor, complaint, at, receivedAt }, input) {
    const log = insert('workLogs', {
      ...noTestResult,
      ...input,
      text: input.text ?? '',
      authorId: actor.id,
      reopenCount: roundOf(complaint, input.reopenCount),
      createdAt: at,
      receivedAt,
    });
    return [{ action: 'addWorkLog', detail: workLogLabels[input.type], changes: [log] }];
  },
});
