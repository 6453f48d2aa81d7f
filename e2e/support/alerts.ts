import { randomUUID } from 'node:crypto';
import type { Username } from '@fsc/dev/sample/accounts';
import { act } from '@fsc/dev/sample/act';
import { addHours } from '@fsc/domain/time/calendar';
import sql from 'sql-template-tag';
import { newComplaint, userId } from './sample';
import type { TestServer } from './server';

/** A supervisor logs a complaint for someone. Gives its id. */
export async function assignNew({ services }: TestServer, assignee: Username) {
  const input = newComplaint({ assigneeId: userId(assignee) });
  await act(services, 'supervisor', 'createComplaint', input);
  return input.id;
}

export function reassign({ services }: TestServer, complaintId: string, assignee: Username) {
  const input = { complaintId, assigneeId: userId(assignee) };
  return act(services, 'supervisor', 'assignComplaint', input);
}

export async function planVisit({ services }: TestServer, complaintId: string, inHours: number) {
  const plannedAt = addHours(services.clock.now(), inHours);
  const visit = { id: randomUUID(), complaintId };
  await act(services, 'supervisor', 'planVisit', { ...visit, plannedAt });
  return visit;
}

export function moveVisit({ services }: TestServer, visit: object, inHours: number) {
  const plannedAt = addHours(services.clock.now(), inHours);
  return act(services, 'supervisor', 'moveVisit', { ...visit, plannedAt });
}

export function makeOverdue({ services }: TestServer, ...ids: string[]) {
  const dueAt = addHours(services.clock.now(), -0.1);
  return services.db.rows(sql`update complaints set due_at = ${dueAt} where id = any(${ids})`);
}

/** A username for each notification of this type about the complaint. */
export async function whoWasTold({ services }: TestServer, type: string, complaintId: string) {
  const rows = await services.db.rows<{ username: string }>(sql`
    select u.external_id as username from notifications n join users u on u.id = n.user_id
    where n.type = ${type} and n.complaint_id = ${complaintId} order by 1`);
  return rows.map(({ username }) => username);
}

/** Collects what a signed-in client raises from now on. */
export function raisedOn({ session }) {
  const raised = [];
  session.notifications.raiseWith((alert) => raised.push(alert));
  return raised;
}
