import type { Membership, Session, User } from '@esign/domain';
import { files } from '@/device/files';
import { randomUUID } from '@/device/random';
import { secureStore } from '@/device/secure-store';
import { sessionCache } from '@/device/session-cache';
import { ApiFailure, isUnauthenticated } from './failure';
import { forgetServerData } from './query-client';
import { createStore } from './store';
import { exchange } from './transport';

const TOKEN_KEY = 'refresh-token';
const STATE_KEY = 'session';

export interface SessionState {
  user: User | null;
  mustChangePassword: boolean;
  company: Membership | null;
  /** The server ended the last session, so Sign-in should say why it is showing. */
  expired: boolean;
  /** The company that they were working in when it removed them. */
  removedFrom?: string;
}

interface Tokens {
  /** In memory only. */
  access?: string;
  receivedAt?: number;
  refresh: string;
  /** Names the try to spend `refresh`, which lets the server answer again if its answer is lost. */
  attempt?: string;
  /** Another way in, should these turn out to have ended. In memory only. */
  fallback?: () => Promise<Session>;
}

const keepTokens = ({ refresh, attempt }: Tokens) =>
  secureStore.write(TOKEN_KEY, JSON.stringify({ refresh, attempt }));

const SIGNED_OUT: SessionState = {
  user: null,
  mustChangePassword: false,
  company: null,
  expired: false
};

export const sessionState = createStore(SIGNED_OUT);
let tokens: Tokens | undefined;
let renewal: Promise<void> | undefined;

// A refresh token works once. Spending one that another tab has spent would end the session for both.
secureStore.follow(TOKEN_KEY, kept => {
  if (tokens) Object.assign(tokens, { attempt: undefined }, JSON.parse(kept) as Tokens);
});

export async function updateSession(change: Partial<SessionState>) {
  sessionState.set({ ...sessionState.get(), ...change });
  await sessionCache.setItem(STATE_KEY, JSON.stringify(sessionState.get()));
}

/** Picks up where the last start left off, without the server, so that it works offline. */
export async function restoreSession() {
  const [kept, saved] = await Promise.all([
    // A keystore that was reset or restored from a backup cannot be read: sign in again.
    secureStore.read(TOKEN_KEY).catch(() => null),
    sessionCache.getItem(STATE_KEY)
  ]);
  renewal = undefined;
  if (!kept || !saved) return endSession();
  tokens = JSON.parse(kept) as Tokens;
  sessionState.set(JSON.parse(saved) as SessionState);
}

/** Takes the answer to a sign-in, a refresh or a password change. */
export async function adoptSession({
  accessToken,
  refreshToken,
  user,
  mustChangePassword
}: Session) {
  tokens = { access: accessToken, receivedAt: Date.now(), refresh: refreshToken };
  await Promise.all([
    keepTokens(tokens),
    updateSession({ user, mustChangePassword, expired: false })
  ]);
}

export async function endSession({ expired = false } = {}) {
  tokens = undefined;
  renewal = undefined;
  sessionState.set({ ...SIGNED_OUT, expired });
  await Promise.all([
    secureStore.remove(TOKEN_KEY),
    sessionCache.removeItem(STATE_KEY),
    forgetServerData(),
    // Drafts outlive an expired session. Only a deliberate sign-out clears them.
    files.clearCaches()
  ]);
}

/** Ends the session here at once, and on the server if it can be reached. */
export async function revokeSession() {
  const data = { refreshToken: tokens?.refresh };
  // Offline, the token is only forgotten; nobody holds it any longer, and it expires by itself.
  exchange({ method: 'POST', url: '/auth/logout', data }).catch(() => undefined);
  await endSession();
}

async function renew(spent: Tokens) {
  try {
    const headers = { 'Idempotency-Key': (spent.attempt ??= randomUUID()) };
    await keepTokens(spent);
    const data = { refreshToken: spent.refresh };
    const session = await exchange<Session>({
      method: 'POST',
      url: '/auth/refresh',
      data,
      headers
    }).catch((error: unknown) => {
      if (!isUnauthenticated(error) || !spent.fallback || tokens !== spent) throw error;
      return spent.fallback();
    });
    // A password change whose answer was lost may yet land.
    const { passwordChangedAt } = sessionState.get().user ?? {};
    const fallback =
      session.user.passwordChangedAt === passwordChangedAt ? spent.fallback : undefined;
    if (tokens === spent) await Promise.all([adoptSession(session), setFallback(fallback)]);
  } catch (error) {
    // A sign-out or a password change overtook this refresh, so its fate no longer matters.
    if (tokens !== spent) return;
    if (isUnauthenticated(error)) await endSession({ expired: true });
    throw error;
  }
}

export function setFallback(fallback: Tokens['fallback']) {
  if (tokens) tokens.fallback = fallback;
}

export const renewSession = () => accessToken(tokens?.access);

/** The access token, if it has been held for longer than this. */
export const tokenOlderThan = (milliseconds: number) =>
  Date.now() - (tokens?.receivedAt ?? 0) > milliseconds ? tokens?.access : undefined;

/** An access token other than `rejected`. Callers who need one together share a single refresh. */
export async function accessToken(rejected?: string): Promise<string> {
  if (tokens && tokens.access === rejected) {
    const shared = (renewal ??= renew(tokens));
    await shared.finally(() => {
      if (renewal === shared) renewal = undefined;
    });
  }
  if (!tokens?.access) throw new ApiFailure('abandoned');
  return tokens.access;
}
