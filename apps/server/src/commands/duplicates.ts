import { refuse, type Refusal } from '@fsc/domain/refusals';
import { violatedUniqueKey } from '../database/errors';

const duplicates: Record<string, Refusal> = {
  users_external_id_key: refuse('username-in-use', 'externalId'),
  regions_name_key: refuse('name-in-use', 'name'),
  models_name_key: refuse('name-in-use', 'name'),
  test_presets_name_key: refuse('name-in-use', 'name'),
  parts_code_key: refuse('code-in-use', 'code'),
  units_serial_no_key: refuse('serial-in-use'),
  part_requests_serial_key: refuse('serial-in-use'),
};

/** Uniqueness is left to the database, which alone can hold it against a race. */
export function refusalOfDuplicate(error: unknown): Refusal | undefined {
  const key = violatedUniqueKey(error);
  return key?.endsWith('_pkey') ? refuse('id-in-use') : duplicates[key ?? ''];
}
