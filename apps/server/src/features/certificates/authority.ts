import { addYears } from 'date-fns/addYears';
import { randomBytes, X509Certificate } from 'node:crypto';
import { DAY } from '../../platform/clock';
import type { Services } from '../../platform/services';
import type { AuthorityRow } from './tables';
import type { Credential } from './x509';

const AUTHORITY_ID = 'first';
const ROOT_YEARS = 30;
const ISSUER_YEARS = 25;

export type Authority = { [Column in keyof AuthorityRow]: NonNullable<AuthorityRow[Column]> };

/**
 * The installation's root, issuing CA and timestamp authority, each made on first use. Of two made at
 * once, one is kept.
 */
export async function loadAuthority(services: Services): Promise<Authority> {
  const found = await services.db
    .selectFrom('authorities')
    .selectAll()
    .where('id', '=', AUTHORITY_ID)
    .executeTakeFirst();
  const { timestampDer, sealedTimestampKey } = found ?? {};
  if (!found) await addRootAndIssuer(services);
  else if (!timestampDer || !sealedTimestampKey) await addTimestamper(services, found);
  else return { ...found, timestampDer, sealedTimestampKey };
  return loadAuthority(services);
}

function lasting({ clock }: Services, years: number) {
  const notBefore = new Date(clock.now().getTime() - DAY);
  return { notBefore, notAfter: addYears(notBefore, years) };
}

async function addRootAndIssuer(services: Services) {
  const { certifyNewKey } = await import('./x509');
  // Someone who trusts two installations must be able to tell their roots apart.
  const mark = randomBytes(4).toString('hex').toUpperCase();
  const root = await certifyNewKey({
    use: 'root',
    name: `eSign Business Root CA ${mark}`,
    ...lasting(services, ROOT_YEARS)
  });
  const issuer = await certifyNewKey(
    {
      use: 'issuing',
      name: `eSign Business Issuing CA ${mark}`,
      ...lasting(services, ISSUER_YEARS)
    },
    root
  );
  await services.db
    .insertInto('authorities')
    .values({
      id: AUTHORITY_ID,
      rootDer: root.der,
      sealedRootKey: services.vault.seal('root-key', root.key),
      issuerDer: issuer.der,
      sealedIssuerKey: services.vault.seal('issuer-key', issuer.key)
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** A file validates for as long as this certificate lasts, so the root issues it, for all its life. */
async function addTimestamper(services: Services, row: AuthorityRow) {
  const { certifyNewKey, commonNameOf } = await import('./x509');
  const name = commonNameOf(row.rootDer).replace('Root CA', 'Timestamps');
  const { der, key } = await certifyNewKey(
    { use: 'timestamping', name, ...lasting(services, ROOT_YEARS) },
    openRoot(services, row)
  );
  await services.db
    .updateTable('authorities')
    .set({ timestampDer: der, sealedTimestampKey: services.vault.seal('timestamp-key', key) })
    .where('id', '=', row.id)
    .where('timestampDer', 'is', null)
    .execute();
}

export function openRoot({ vault }: Services, row: AuthorityRow): Credential {
  return { der: row.rootDer, key: vault.open('root-key', row.sealedRootKey) };
}

export function openIssuer({ vault }: Services, row: AuthorityRow): Credential {
  return { der: row.issuerDer, key: vault.open('issuer-key', row.sealedIssuerKey) };
}

export function openTimestamper({ vault }: Services, row: Authority): Credential {
  return { der: row.timestampDer, key: vault.open('timestamp-key', row.sealedTimestampKey) };
}

export async function rootCertificatePem(services: Services): Promise<string> {
  return new X509Certificate((await loadAuthority(services)).rootDer).toString();
}
