import { ApiFailure, isUnauthenticated, refusalOf } from './failure';
import { MEMBERSHIPS_KEY, queryClient } from './query-client';
import { accessToken, endSession, sessionState, tokenOlderThan, updateSession } from './session';
import { exchange, type Call } from './transport';

type Options = Pick<
  Call,
  'params' | 'headers' | 'signal' | 'onProgress' | 'adapter' | 'idempotent'
>;

/** A token lasts 15 minutes. An upload starts with a young one, so that a 401 does not send it twice. */
const UPLOAD_TOKEN_AGE_MS = 3 * 60_000;

/** What a refusal says about the session, beyond the call that met it. */
async function heed(error: unknown, call: Call) {
  if (isUnauthenticated(error)) return endSession({ expired: true });
  if (refusalOf(error, 'password_change_required'))
    return updateSession({ mustChangePassword: true });
  // The user's role may have changed, or their membership ended.
  if (refusalOf(error, 'role_forbidden', 'not_found') && call.url !== '/companies') {
    void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
  }
}

/** A call as the signed-in user, for the company that was active when it began. */
async function request<T>(call: Call, forCompany = true): Promise<T> {
  const { user, company } = sessionState.get();
  const companyId = forCompany ? company?.companyId : undefined;
  const assertWanted = () => {
    const now = sessionState.get();
    const left = now.user?.id !== user?.id || (forCompany && now.company?.companyId !== companyId);
    if (left) throw new ApiFailure('abandoned');
  };
  const send = (token: string) => {
    assertWanted();
    const scope = companyId ? { 'X-Company-Id': companyId } : undefined;
    return exchange<T>({
      ...call,
      headers: { ...call.headers, ...scope, Authorization: `Bearer ${token}` }
    });
  };

  try {
    const token = await accessToken(
      call.data instanceof FormData ? tokenOlderThan(UPLOAD_TOKEN_AGE_MS) : undefined
    );
    const answer = await send(token).catch(async (error: unknown) => {
      if (!isUnauthenticated(error)) throw error;
      return send(await accessToken(token));
    });
    assertWanted();
    return answer;
  } catch (error) {
    assertWanted();
    await heed(error, call);
    throw error;
  }
}

/** Paths are under `/api/v1`. Every call rejects with an `ApiFailure`. */
export const api = {
  get: <T>(url: string, options?: Options) => request<T>({ url, ...options }),
  /** `data` is JSON, or a `FormData` for an upload. */
  post: <T>(url: string, data?: unknown, options?: Options) =>
    request<T>({ method: 'POST', url, data, ...options }),
  patch: <T>(url: string, data: unknown) => request<T>({ method: 'PATCH', url, data }),
  delete: (url: string) => request<void>({ method: 'DELETE', url }),
  download: async (url: string, options?: Options) =>
    new Uint8Array(await request<ArrayBuffer>({ url, responseType: 'arraybuffer', ...options })),
  /** For what belongs to the user whichever company is active, and outlives a switch. */
  asUser: <T>(call: Call) => request<T>(call, false),
  /** For the calls that come before a session. */
  postSignedOut: <T>(url: string, data: unknown) => exchange<T>({ method: 'POST', url, data })
};
