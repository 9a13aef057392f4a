import { hash, verify } from '@node-rs/argon2';
import { hash as hashOnce, randomBytes, randomInt } from 'node:crypto';

// Without the look-alike characters 0, o, 1, i and l.
const PASSWORD_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns text such as "k7mq-2xd9-vb4t", which has 59 random bits. */
export function generateTemporaryPassword() {
  const pickCharacter = () => PASSWORD_ALPHABET[randomInt(PASSWORD_ALPHABET.length)];
  return 'xxxx-xxxx-xxxx'.replaceAll('x', pickCharacter);
}

export function hashSha256(data) {
  return hashOnce('sha256', data, 'buffer');
}

/** Argon2id. Keyboards differ in how they encode accents, so passwords are normalized first. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without `passwordHash`, so that timing does not reveal which emails exist. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
