import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Resolves with the lowercase hexadecimal digest of the UTF-8 bytes of `text`. */
export function hashSha256(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
