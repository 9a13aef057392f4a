import { hash, verify } from '@node-rs/argon2';
import { hash as hashOnce, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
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
