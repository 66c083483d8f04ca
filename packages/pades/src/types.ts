import type { Box, DrawnSignature, PageSize, PdfErrorCode } from '@esign/domain';

export interface PdfInspection {
  /** Each page as displayed, in points: cropped, rotated and scaled by its user unit. */
  pages: PageSize[];
  /** Whether the file carries a signature, and so has to keep its bytes. */
  signed: boolean;
  /** Where earlier signatures, stamps and QR codes show. */
  takenAreas: Box[];
}

export interface PdfRefusal {
  ok: false;
  code: PdfErrorCode;
  /** The technical cause, for logs. Users read the code's own message. */
  detail: string;
}

export interface PdfPlan {
  qr: { box: Box; url: string };
  /** Every page that will get a signature box or a stamp. */
  pages: number[];
}

export interface Revision {
  /** What this step adds to the file. */
  bytes: Uint8Array;
  /** Opaque. All that the next signature needs to know of the file. */
  state: string;
  /** Of the whole file so far, in hexadecimal. */
  sha256: string;
  /** Of the whole file so far. */
  size: number;
}

export interface PreparedPdf extends Revision {
  ok: true;
  inspection: PdfInspection;
  /** A signed upload keeps its bytes, so its QR has to follow as a seal's appearance. */
  needsQrSeal: boolean;
}

export interface PdfKey {
  /** DER, the signer's own first and then its issuers. */
  certificates: Uint8Array[];
  /** Signs with SHA-256, giving a DER ECDSA signature or an RSA PKCS #1 v1.5 one. */
  sign(data: Uint8Array): Uint8Array | Promise<Uint8Array>;
}

/** The installation, as it vouches for when something was signed and that the key was then good. */
export interface PdfAuthority {
  /** Its certificates end with the root. */
  timestampKey: PdfKey;
  now(): Date;
  /** DER, one from each CA, issued now. */
  revocationLists(): Promise<Uint8Array[]>;
}

export interface PdfSigner extends PdfKey {
  authority: PdfAuthority;
}

interface PersonAppearance {
  kind: 'person';
  name: string;
  timeZone: string;
  box: Box;
  moreBoxes?: Box[];
  initials?: Box[];
  drawn?: DrawnSignature | null;
}

export type Appearance =
  | PersonAppearance
  | { kind: 'hidden'; name: string }
  | { kind: 'stamp'; serial: string; timeZone: string; box: Box }
  | { kind: 'qr'; url: string; box: Box }
  | { kind: 'seal' };

export interface SignatureRequest {
  signer: PdfSigner;
  time: Date;
  appearance: Appearance;
  reason?: string;
}
