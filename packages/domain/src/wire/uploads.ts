import { z } from 'zod';
import { SIGNING_ORDERS } from '../rules/turn';
import { instant } from './common';
import { documentDetailSchema } from './documents';
import { boxSchema, newDocumentRequest, spotSchema } from './new-document';
import { signerSchema } from './signers';

/** POST /uploads, and GET /uploads/:id */
export const heldUploadSchema = z.object({
  id: z.string(),
  expiresAt: instant,
  pages: z.array(z.object({ width: z.number(), height: z.number() })),
  /** It carries a signature, so it keeps its bytes and cannot be given another page. */
  signed: z.boolean(),
  /** Where earlier signatures, stamps and QR codes show. */
  takenAreas: z.array(boxSchema),
  /** The registered signers whose names stand in its signature block. Namesakes are all listed. */
  signers: z.array(signerSchema)
});
export type HeldUpload = z.infer<typeof heldUploadSchema>;

/** POST /uploads/:id/places. What is given stays, and the rest is placed as Send would place it. */
export const placesRequest = newDocumentRequest.pick({ signers: true, stamps: true, qr: true });
export type PlacesRequest = z.input<typeof placesRequest>;

const placeSchema = boxSchema.extend({
  /** The server chose it, and the document itself did not say where it belongs. */
  needsLook: z.boolean(),
  /** Something is drawn under it. */
  hidesContent: z.boolean()
});
export type Place = z.infer<typeof placeSchema>;

/**
 * In the order asked. Where the pages have no room, a place is on the page that Send adds after the
 * last, or null if the upload is signed. Send takes a place on that page only by its being left out.
 */
export const placesSchema = z.object({
  signers: z.array(
    z.object({
      signerId: z.string(),
      /** Null for a hidden signature too. */
      box: placeSchema.nullable(),
      /** Null for one whose page has no room. */
      moreBoxes: z.array(placeSchema.nullable()),
      initials: z.array(boxSchema)
    })
  ),
  stamps: z.array(placeSchema.nullable()),
  qr: placeSchema.nullable()
});
export type Places = z.infer<typeof placesSchema>;

/** GET /documents/:id/choices. What stood on an added page is left for the server to place again. */
export const sentChoicesSchema = z.object({
  title: z.string(),
  order: z.enum(SIGNING_ORDERS),
  note: z.string().nullable(),
  confidential: z.boolean(),
  copyRecipients: z.array(z.string()),
  signers: z.array(
    signerSchema.extend({
      hidden: z.boolean(),
      box: boxSchema.nullable(),
      moreBoxes: z.array(boxSchema),
      initials: z.boolean()
    })
  ),
  stamps: z.array(spotSchema.partial()),
  qr: spotSchema.nullable()
});
export type SentChoices = z.infer<typeof sentChoicesSchema>;

/** POST /documents/by-key/:key/withdraw. With no document, that key can no longer make one. */
export const withdrawnSendSchema = z.object({ document: documentDetailSchema.nullable() });
export type WithdrawnSend = z.infer<typeof withdrawnSendSchema>;
