const MEGABYTE = 1024 * 1024;

/** What one request may bring. Anything past these is refused before any work is done. */
export const LIMITS = {
  pdfBytes: 20 * MEGABYTE,
  photoBytes: 10 * MEGABYTE,
  photoMegapixels: 65,
  pages: 5000,
  signers: 50,
  /** A signer's boxes beside their first. */
  moreBoxes: 20,
  /** The longest document that can be initialled. */
  initialledPages: 50,
  /** All of a document's boxes and initials. Each becomes a signature of its own. */
  marks: 250,
  stamps: 50,
  copyRecipients: 100,
  bulkDocuments: 50,
  titleLength: 200,
  nameLength: 150,
  reasonLength: 500,
  noteLength: 1000,
  passwordLength: 200,
  quotaTopUp: 1_000_000
} as const;

/** What the server holds for one sender in one company, between choosing a file and sending it. */
export const HELD_UPLOADS = { hours: 24, files: 100, megabytes: 1000 } as const;

export const OTP = { digits: 6, validMinutes: 5, attempts: 3, resendSeconds: 60 } as const;
export const LOCKOUT = { failures: 5, minutes: 15 } as const;
export const PROOF_MINUTES = 10;
