import { isId } from '@fsc/domain/input/fields';
import { RefusalError } from '@fsc/domain/refusals';

/** A record that is missing and one that is forbidden look the same. */
export function notPermitted(): never {
  throw new RefusalError('not-permitted');
}

/** An id from an address, in either case, as commands take it. A malformed one names no record. */
export function idInPath(text: string): string {
  const id = text.toLowerCase();
  return isId(id) ? id : notPermitted();
}
