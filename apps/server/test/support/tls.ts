import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject, type webcrypto } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder } from './spawned';

/** A self-signed certificate for 127.0.0.1 and its key, as PEM text and as files. */
export async function loopbackCertificate() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const extensions = [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])];
  const certificate = await X509CertificateGenerator.createSelfSigned(
    { name: 'CN=Loopback', keys, signingAlgorithm: algorithm, extensions },
    crypto
  );
  const cert = certificate.toString('pem');
  const privateKey = KeyObject.from(keys.privateKey as webcrypto.CryptoKey);
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });

  const folder = tempFolder();
  const [certFile, keyFile] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  writeFileSync(certFile, cert);
  writeFileSync(keyFile, key);
  return { cert, key, certFile, keyFile };
}
