import type { Box, Wording } from '@esign/domain';
import type { Revision } from '@esign/pades';
import type { Readable } from 'node:stream';
import type { Services } from '../../platform/services';

export interface StampOrder {
  /** The same on every attempt. An issuer that charges must treat a repeat as the same order. */
  stampId: string;
  box: Box;
  timeZone: string;
  /** For an issuer that appends its revision with `@esign/pades`. */
  pdfState: string;
  /** For one that needs the whole file. */
  readPdf(): Promise<Readable>;
}

export interface AffixedStamp {
  /** Unique among all stamps. */
  serial: string;
  /** The time that the stamp shows. */
  time: Date;
  revision: Revision;
}

/** Where stamps come from. A licensed e-Meterai distributor takes the built-in issuer's place. */
export interface StampIssuer {
  affix(services: Services, order: StampOrder): Promise<AffixedStamp>;
}

/** A failure whose reason is fit for the sender to read. Other errors go only to the log. */
export class StampRefused extends Error {
  constructor(readonly reason: Wording) {
    super(reason.en);
  }
}

declare module '../../platform/services' {
  interface Services {
    stampIssuer: StampIssuer;
  }
}
