import type { ComplaintFile } from '../complaints/document';
import type { Change } from './change';
import type { Step } from './step';
import { isChildTable, noChildren } from './tables';

interface Row {
  id: string;
}

function applyToRows(rows: Row[], { id, before, after }: Change, complaintId: string): Row[] {
  const isPresent = rows.some((row) => row.id === id);
  if (!before) {
    const belongsHere = after?.complaintId === complaintId;
    return belongsHere && !isPresent ? [...rows, { ...after, id }] : rows;
  }
  if (!isPresent) return rows;
  if (!after) return rows.filter((row) => row.id !== id);
  return rows.map((row) => (row.id === id ? { ...row, ...after } : row));
}

function applyChange<File extends ComplaintFile>(file: File, change: Change): File {
  const { table, id, after } = change;
  if (isChildTable(table)) {
    const rows = applyToRows(file[table], change, file.id);
    return rows === file[table] ? file : { ...file, [table]: rows };
  }
  if (table === 'complaints' && id === file.id) return { ...file, ...after };
  if (table === 'customers' && id === file.customer.id) {
    return { ...file, customer: { ...file.customer, ...after } };
  }
  if (table === 'units' && id === file.unit.id) {
    return { ...file, unit: { ...file.unit, ...after } };
  }
  return file;
}

/** The complaint after a step. It is the same object when the step does not touch it. */
function applyStep<File extends ComplaintFile>(file: File, step: Step): File {
  const sited = step.site && step.complaint?.id === file.id ? { ...file, ...step.site } : file;
  return step.changes.reduce(applyChange, sited);
}

/** Updates `complaints` in place: the step's own, and any that share a customer or unit it changes. */
export function applyToComplaints<File extends ComplaintFile>(
  complaints: Map<string, File>,
  step: Step,
): void {
  const isShared = step.changes.some(({ table }) => table === 'customers' || table === 'units');
  const touched = isShared ? complaints.values() : [complaints.get(step.complaint?.id ?? '')];
  for (const complaint of touched) {
    if (complaint) complaints.set(complaint.id, applyStep(complaint, step));
  }
}

/** The complaint that a step opens, if it opens one. */
export function fileOpenedBy({ action, complaint, site }: Step): ComplaintFile | undefined {
  if (action !== 'createComplaint' || !complaint || !site) return undefined;
  return { ...complaint, ...site, ...noChildren };
}
