import { addYears } from 'date-fns/addYears';
import { randomBytes, X509Certificate } from 'node:crypto';
import { DAY } from '../../platform/clock';
import type { Services } from '../../platform/services';
import type { AuthorityRow } from './tables';
import type { Credential } from './x509';

const AUTHORITY_ID = 'first';
const ROOT_YEARS = 30;
const ISSUER_YEARS = 25;

/** The installation's root and issuing CA, made on first use. Of two made at once, one is kept. */
export async function loadAuthority(services: Services): Promise<AuthorityRow> {
  const stored = services.db.selectFrom('authorities').selectAll().where('id', '=', AUTHORITY_ID);
  const found = await stored.executeTakeFirst();
  if (found) return found;
  await services.db
    .insertInto('authorities')
    .values(await newAuthority(services))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return stored.executeTakeFirstOrThrow();
}

async function newAuthority({ clock, vault }: Services): Promise<AuthorityRow> {
  const { certifyNewKey } = await import('./x509');
  // Someone who trusts two installations must be able to tell their roots apart.
  const mark = randomBytes(4).toString('hex').toUpperCase();
  const notBefore = new Date(clock.now().getTime() - DAY);
  const profile = (kind: string, years: number, pathLength: number) => ({
    name: `eSign Business ${kind} CA ${mark}`,
    notBefore,
    notAfter: addYears(notBefore, years),
    pathLength
  });
  const root = await certifyNewKey(profile('Root', ROOT_YEARS, 1));
  const issuer = await certifyNewKey(profile('Issuing', ISSUER_YEARS, 0), root);
  return {
    id: AUTHORITY_ID,
    rootDer: root.der,
    sealedRootKey: vault.seal('root-key', root.key),
    issuerDer: issuer.der,
    sealedIssuerKey: vault.seal('issuer-key', issuer.key)
  };
}

export function openIssuer({ vault }: Services, authority: AuthorityRow): Credential {
  return { der: authority.issuerDer, key: vault.open('issuer-key', authority.sealedIssuerKey) };
}

export async function rootCertificatePem(services: Services): Promise<string> {
  return new X509Certificate((await loadAuthority(services)).rootDer).toString();
}
