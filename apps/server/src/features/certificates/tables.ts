export interface AuthorityRow {
  id: string;
  rootDer: Uint8Array;
  sealedRootKey: Uint8Array;
  issuerDer: Uint8Array;
  sealedIssuerKey: Uint8Array;
  /** Null until `loadAuthority` has made the timestamp authority. */
  timestampDer: Uint8Array | null;
  sealedTimestampKey: Uint8Array | null;
}

export interface CertificateRow {
  /** Upper-case hexadecimal, as PDF readers show it. */
  serial: string;
  authorityId: string;
  /** Null for the platform's seal. */
  signerId: string | null;
  /** Counts a holder's certificates from 1. The highest is the current one. */
  generation: number;
  der: Uint8Array;
  /** Null once the key is destroyed: on renewal, revocation or expiry. */
  sealedKey: Uint8Array | null;
  validFrom: string;
  validTo: string;
  revokedAt: string | null;
  /** Since when the key may have been in other hands. It puts the certificate on the CRL. */
  compromisedAt: string | null;
}

export interface CertificateTables {
  authorities: AuthorityRow;
  certificates: CertificateRow;
}
