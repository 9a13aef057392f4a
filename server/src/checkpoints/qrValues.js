import { randomBytes } from 'node:crypto';

import { hashSha256 } from '../accounts/secrets.js';

/** 128 random bits. Uppercase text uses QR's alphanumeric mode, which gives larger modules. */
export function generateQrValue() {
  return `CP-${randomBytes(16).toString('hex').toUpperCase()}`;
}

export function hashQrValue(qrValue) {
  return hashSha256(qrValue).toString('hex');
}
