import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

/** Keyboards differ in how they compose the same letters, so passwords are normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const decoyHash = once(() => hashPassword(crypto.randomUUID()));

/** Takes as long with no stored hash as with one, so timing does not reveal who has an account. */
export async function isRightPassword(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(storedHash ?? (await decoyHash()), password.normalize('NFKC'));
}
