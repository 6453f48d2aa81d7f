import { sampleId } from '@fsc/dev/sample/ids';
import { expect } from 'vitest';
import { addJobsAroundPune } from '../support/copies';
import { complaintId } from '../support/sample';
import { test } from './fixtures';

const pune = `/api/map?regionId=${sampleId('region', 'Pune')}`;

test("the map has all of a region's unclosed jobs, past the 1,000 that a device holds", async ({
  server,
}) => {
  const { get } = await server.as('supervisor');
  const ids = (await get(pune)).body.items.map(({ id }) => id);
  expect(ids).toEqual(
    expect.arrayContaining(['unassigned', 'inProgress', 'resolved'].map(complaintId)),
  );
  expect(ids).not.toContain(complaintId('closedWithFuse'));
  expect(ids).not.toContain(complaintId('nashikUnassigned'));

  await addJobsAroundPune(server, 1100);
  expect((await get(pune)).body.items).toHaveLength(ids.length + 1100);
});

test("the map is for the region's supervisors and for admins", async ({ server }) => {
  const statusFor = async (username, path = pune) =>
    (await (await server.as(username)).get(path)).status;
  expect(await statusFor('admin')).toBe(200);
  expect(await statusFor('admin', '/api/map')).toBe(400);
  expect(await statusFor('supervisor2')).toBe(403);
  expect(await statusFor('technician')).toBe(403);
});
