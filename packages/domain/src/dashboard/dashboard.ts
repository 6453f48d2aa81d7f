import Joi from 'joi';
import { day, id } from '../input/fields';
import { addDays, type Day } from '../time/calendar';
import { daysIn, type Period } from './period';

const LONGEST_PERIOD_DAYS = 3 * 366;

export interface DashboardQuery extends Period {
  regionId?: string;
}

export const dashboardQuery = Joi.object<DashboardQuery>({
  from: day('From').required(),
  to: day('To').required(),
  regionId: id().empty(''),
}).custom((query: DashboardQuery, { message }) => {
  const days = daysIn(query);
  if (days < 1) return message({ custom: 'The period cannot end before it starts' });
  if (days > LONGEST_PERIOD_DAYS) return message({ custom: 'The period can be up to three years' });
  return query;
});

/** Ages are in calendar days, so that each band is exactly a date filter of the complaint list. */
export interface AgeBand {
  label: string;
  createdFrom?: Day;
  createdTo?: Day;
}

/** Youngest first. */
export function ageBandsOn(today: Day): AgeBand[] {
  const daysAgo = (days: number): Day => addDays(today, -days);
  return [
    { label: 'Today', createdFrom: today },
    { label: '1–2 days', createdFrom: daysAgo(2), createdTo: daysAgo(1) },
    { label: '3–7 days', createdFrom: daysAgo(7), createdTo: daysAgo(3) },
    { label: '8–30 days', createdFrom: daysAgo(30), createdTo: daysAgo(8) },
    { label: 'Over 30 days', createdTo: daysAgo(31) },
  ];
}

/** How many complaints did and did not meet a mark. */
export interface Split {
  met: number;
  missed: number;
}

export interface Flow extends Period {
  opened: number;
  resolved: number;
}

export interface ModelFailures {
  modelId: string;
  name: string;
  complaints: number;
  units: number;
}

/** docs/reports.md defines each figure. */
export interface Dashboard extends DashboardQuery, Flow {
  trend: Flow[];
  backlog: (AgeBand & { count: number })[];
  sla: Split;
  firstTimeFix: Split;
  medianHoursToResolve: number | null;
  models: ModelFailures[];
}
