import { z } from 'zod';
import { SECOND } from '../../platform/clock';

export interface RegistryQuestion {
  /** The same on every retry of one submission. */
  reference: string;
  nationalId: string;
  fullName: string;
  selfie: Uint8Array;
}

export interface PopulationRegistry {
  /** Throws when the registry gives no clear answer. */
  matches(question: RegistryQuestion): Promise<boolean>;
}

/** Short enough that the app, which waits 20 seconds, still hears `pending`. */
export const REGISTRY_TIMEOUT = 8 * SECOND;

const answerSchema = z.object({ match: z.boolean() });

/** Speaks the contract in docs/identity.md. */
export function createHttpRegistry(
  { url, token }: { url: string; token?: string },
  timeout = REGISTRY_TIMEOUT
): PopulationRegistry {
  return {
    async matches({ selfie, ...person }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` })
        },
        body: JSON.stringify({ ...person, selfie: Buffer.from(selfie).toString('base64') }),
        // Personal data goes to the address that the operator gave, and to no other.
        redirect: 'error',
        signal: AbortSignal.timeout(timeout)
      });
      // The body may repeat personal data, so no part of it goes into an error, and thus the log.
      const answer = answerSchema.safeParse(await response.json().catch(() => undefined));
      if (response.status !== 200 || !answer.success) {
        throw new Error(`The registry answered ${response.status}, with no verdict.`);
      }
      return answer.data.match;
    }
  };
}

declare module '../../platform/services' {
  interface Services {
    /** Without one, an admin reviews each identity. */
    registry?: PopulationRegistry;
  }
}
