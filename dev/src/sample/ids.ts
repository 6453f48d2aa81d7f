import { v5 as uuidFromName } from 'uuid';

/** The same id in every copy of the sample, such as `sampleId('user', 'technician')`. */
export function sampleId(kind: string, name: string): string {
  return uuidFromName(`sample:${kind}:${name}`, uuidFromName.URL);
}
