import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import { getRandomValues } from 'expo-crypto';

/** A new Ed25519 key pair, in hex. */
export function createKeyPair(): { secretKey: string; publicKey: string } {
  // Not getRandomBytes, which falls back to Math.random in development builds.
  const secretKey = getRandomValues(new Uint8Array(32));
  return {
    secretKey: bytesToHex(secretKey),
    publicKey: bytesToHex(ed25519.getPublicKey(secretKey))
  };
}

export function signText(text: string, secretKey: string): string {
  return bytesToHex(ed25519.sign(new TextEncoder().encode(text), hexToBytes(secretKey)));
}
