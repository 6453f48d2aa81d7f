import Joi from 'joi';
import { statuses } from '../complaints/complaint';
import { day, id, isId, oneOf, saying } from '../input/fields';
import { validate } from '../input/validate';
import type { Day } from '../time/calendar';
import { dateLabels, type ComplaintFilters, type DateKind, type PageQuery } from './filters';
import { queues } from './queues';
import { LONGEST_QUERY } from './term';

function firstDay(kind: DateKind): Joi.StringSchema {
  return day(`${dateLabels[kind]} from`);
}

function lastDay(kind: DateKind): Joi.StringSchema {
  const label = dateLabels[kind];
  return day(`${label} to`)
    .custom((to: Day, helpers) =>
      to < helpers.state.ancestors[0][`${kind}From`] ? helpers.error('date.min') : to,
    )
    .messages({ 'date.min': `${label} to cannot be before ${label} from` });
}

const statusList = Joi.string()
  .description(`One or more of ${statuses.join(', ')}, separated by commas`)
  .custom((list: string, helpers) => {
    const names = new Set(list.split(',').map((name) => name.trim()));
    const known = statuses.filter((status) => names.has(status));
    return known.length === names.size ? known : helpers.error('any.invalid');
  });

const filterFields: Record<keyof ComplaintFilters, Joi.AnySchema> = {
  q: saying(
    `Search for up to ${LONGEST_QUERY} characters`,
    Joi.string()
      .trim()
      .max(LONGEST_QUERY)
      .description('Part of a customer name, phone number, serial or ticket number'),
  ),
  status: saying(`Status must be one or more of ${statuses.join(', ')}`, statusList),
  queue: oneOf(`Queue must be one of ${queues.join(', ')}`, queues),
  assigneeId: id(),
  regionId: id(),
  modelId: id(),
  customerId: id(),
  unitId: id(),
  slaBreached: saying('slaBreached must be true or false', Joi.boolean()),
  firstTimeFix: saying('firstTimeFix must be true or false', Joi.boolean()),
  createdFrom: firstDay('created'),
  createdTo: lastDay('created'),
  visitFrom: firstDay('visit'),
  visitTo: lastDay('visit'),
  resolvedFrom: firstDay('resolved'),
  resolvedTo: lastDay('resolved'),
};

/** A parameter that is left blank filters nothing. */
export const complaintFilters = Joi.object<ComplaintFilters>(filterFields).fork(
  Object.keys(filterFields),
  (field) => field.empty(''),
);

/** Extracts the filters from URL `params`, omitting any with an invalid value. */
export function parseFilters(params: Record<string, unknown>): ComplaintFilters {
  const filters = Object.keys(filterFields)
    .filter((name) => params[name] !== undefined)
    .map((name) => validate(complaintFilters, { [name]: params[name] }).value);
  return Object.assign({}, ...filters);
}

/** The last complaint of a page: when it was created, in microseconds, and its id. */
const cursor = Joi.string()
  .empty('')
  .description('The `next` of the previous page')
  .custom((value: string, helpers) =>
    isId(/^-?\d{1,16}_(.+)$/.exec(value)?.[1] ?? '') ? value : helpers.error('any.invalid'),
  );

export const pageQuery = complaintFilters.append<PageQuery>({
  after: saying('after must be the next of an earlier page', cursor),
});
