import { DIGEST_MODULUS } from '@fsc/domain/sync/protocol';
import { raw } from 'sql-template-tag';

/** The domain's `digestOf`, as an aggregate over a `version` column. */
export const digestSql = raw(`(coalesce(sum(version), 0) % ${DIGEST_MODULUS})::bigint`);
