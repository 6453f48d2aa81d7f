import { readdir } from 'node:fs/promises';
import { httpCaller } from '../support/http';
import { sha256Of } from '../support/media-files';
import { complaintId } from '../support/sample';
import { beginUpload } from '../support/uploads';

export const id = complaintId('inProgress');

export async function setUp(server) {
  const [technician, supervisor] = await Promise.all(['technician', 'supervisor'].map(server.as));
  return {
    technician,
    supervisor,
    anyone: httpCaller(server.url),
    begin: (bytes, fields = {}) =>
      beginUpload(server.url, technician, bytes, { complaintId: id, ...fields }),
    stateOf: async ({ item }) => {
      const { evidence } = await supervisor.complaint(item.complaintId);
      return evidence.find((each) => each.id === item.id).uploadState;
    },
    servedHashOf: async (upload) => sha256Of((await supervisor.get(upload.path())).body),
    filesOf: async ({ item }) => {
      const names = await readdir(server.services.settings.mediaDir, { recursive: true });
      return names.filter((name) => name.includes(item.id));
    },
  };
}
