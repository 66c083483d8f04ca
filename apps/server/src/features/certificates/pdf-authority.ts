import type { PdfAuthority } from '@esign/pades';
import { startOfSecond } from 'date-fns/startOfSecond';
import { LRUCache } from 'lru-cache';
import { createPrivateKey, sign } from 'node:crypto';
import type { Services } from '../../platform/services';
import { openIssuer, openRoot, openTimestamper, type Authority } from './authority';
import { compromisedKeys, revocationList } from './revocation';

export function signerWith(pkcs8: Uint8Array) {
  const key = createPrivateKey({ key: Buffer.from(pkcs8), format: 'der', type: 'pkcs8' });
  return (data: Uint8Array) => sign('sha256', data, key);
}

// Opening a key costs as much as a signature, and writing the lists as much as several.
const timestampSigners = new LRUCache<string, ReturnType<typeof signerWith>>({ max: 1 });
const listsBySecond = new LRUCache<string, Promise<Uint8Array[]>>({ max: 2 });

/** What timestamps and validation data take. It asks the database nothing more once it is made. */
export async function pdfAuthority(services: Services, ca: Authority): Promise<PdfAuthority> {
  const compromised = await compromisedKeys(services);
  const name = Buffer.from(ca.timestampDer).toString('base64');
  const signTimestamp = timestampSigners.get(name) ?? signerWith(openTimestamper(services, ca).key);
  timestampSigners.set(name, signTimestamp);

  return {
    timestampKey: { certificates: [ca.timestampDer, ca.rootDer], sign: signTimestamp },
    now: () => services.clock.now(),
    revocationLists() {
      const issuedAt = startOfSecond(services.clock.now());
      const content = name + JSON.stringify([issuedAt, compromised]);
      const lists =
        listsBySecond.get(content) ??
        Promise.all([
          revocationList(services, openIssuer(services, ca), compromised, issuedAt),
          revocationList(services, openRoot(services, ca), [], issuedAt)
        ]);
      listsBySecond.set(content, lists);
      return lists;
    }
  };
}
