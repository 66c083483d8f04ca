import { drawnSignatureSchema, type DrawnSignature } from '@esign/domain';
import { parseInput } from '../../../platform/http/api-error';
import type { Form } from '../page';

function readStrokes(json = ''): unknown {
  try {
    return JSON.parse(json || 'null');
  } catch {
    return [];
  }
}

/** What the pads ask for: a new drawing, null to erase the stored one, or undefined to keep it. */
export function drawingIn({ signature, initials, erase }: Form): DrawnSignature | null | undefined {
  if (erase) return null;
  if (!signature && !initials) return undefined;
  return parseInput(drawnSignatureSchema, {
    signature: readStrokes(signature),
    initials: readStrokes(initials)
  });
}
