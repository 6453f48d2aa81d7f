import Joi from 'joi';
import { statuses, type Complaint, type Status } from '../complaints/complaint';
import type { ComplaintCard } from '../complaints/document';
import { day, id, isId, oneOf, saying } from '../input/fields';
import { validate } from '../input/validate';
import { addDays, startOfDay, type Day, type Instant } from '../time/calendar';
import { queues, type Queue } from './queues';
import { LONGEST_QUERY } from './term';

/** The query of `GET /api/complaints`, and of the list's own address. A complaint must meet all. */
export interface ComplaintFilters {
  q?: string;
  status?: Status[];
  queue?: Queue;
  assigneeId?: string;
  regionId?: string;
  modelId?: string;
  customerId?: string;
  unitId?: string;
  slaBreached?: boolean;
  firstTimeFix?: boolean;
  createdFrom?: Day;
  createdTo?: Day;
  visitFrom?: Day;
  visitTo?: Day;
  resolvedFrom?: Day;
  resolvedTo?: Day;
}

export const dateKinds = ['created', 'visit', 'resolved'] as const;
export type DateKind = (typeof dateKinds)[number];

export const dateLabels: Record<DateKind, string> = {
  created: 'Created',
  visit: 'Visit',
  resolved: 'Resolved',
};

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

/** The filters as the parameters of an address. */
export function filterParams(filters: ComplaintFilters): Record<string, string> {
  const params = Object.entries(filters).map(
    ([name, value = '']) => [name, String(value).trim()] as const,
  );
  return Object.fromEntries(params.filter(([, value]) => value !== ''));
}

/** The filters as a query string, which is the same for the same filters and empty for none. */
export function filterQuery(filters: ComplaintFilters): string {
  const params = new URLSearchParams(filterParams(filters));
  params.sort();
  return params.toString();
}

/** The filters among an address's parameters. One that was mistyped there is left out. */
export function filtersIn(params: Record<string, unknown>): ComplaintFilters {
  const filters = Object.keys(filterFields)
    .filter((name) => params[name] !== undefined)
    .map((name) => validate(complaintFilters, { [name]: params[name] }).value);
  return Object.assign({}, ...filters);
}

/** From `start` up to, but not including, `end`. */
export interface Period {
  start?: Instant;
  end?: Instant;
}

/** The time that a date filter covers, if it is set: both end days, in the organisation's zone. */
export function periodOf(
  filters: ComplaintFilters,
  kind: DateKind,
  timeZone: string,
): Period | undefined {
  const from = filters[`${kind}From`];
  const to = filters[`${kind}To`];
  if (!from && !to) return undefined;
  return {
    start: from && startOfDay(from, timeZone),
    end: to && startOfDay(addDays(to, 1), timeZone),
  };
}

export const COMPLAINTS_PER_PAGE = 50;

export interface PageQuery extends ComplaintFilters {
  after?: string;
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

export interface ComplaintPage {
  /** Newest first. */
  items: (ComplaintCard & Pick<Complaint, 'description' | 'nextAction'>)[];
  next: string | null;
}
