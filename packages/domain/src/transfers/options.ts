export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** The admin's answers to what a file leaves open. */
export interface ImportOptions {
  dryRun?: boolean;
  dateOrder?: DateOrder;
  sheet?: string;
  /** The file's heading for a column. An empty heading leaves the column out. */
  columns?: Record<string, string>;
  /** One value for every row, by column. */
  values?: Record<string, string>;
}

/** A caller that accepts this type gets progress as lines of JSON, and then the result. */
export const PROGRESS_TYPE = 'application/x-ndjson';

/** The options as the query of `POST /api/imports/{kind}`. */
export function importQuery({ columns = {}, values = {}, ...plain }: ImportOptions): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(plain)) if (value) query.set(name, String(value));
  for (const [name, heading] of Object.entries(columns)) query.set(`column.${name}`, heading);
  for (const [name, value] of Object.entries(values)) query.set(`value.${name}`, value);
  return query.toString();
}
