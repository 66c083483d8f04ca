import { SEED_PASSWORD } from '../../src/start/seeding';

export type Fetch = (request: Request) => Promise<Response>;
export interface SentMail {
  to: string;
  subject: string;
  text: string;
}
type Headers = Record<string, string>;

export const codeIn = (mail: SentMail) => /\b\d{6}\b/.exec(mail.subject)![0];
export const linkIn = (mail: SentMail) => /https?:\/\/\S+/.exec(mail.text)![0];

async function read(response: Response) {
  const { status, headers } = response;
  const type = headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  const text = /^text|json/.test(type) ? bytes.toString() : undefined;
  const body: any = type.includes('json') ? JSON.parse(text!) : (text ?? bytes);
  return { status, headers, body };
}

export type Answer = Awaited<ReturnType<typeof read>>;

/** The API and the portal as a client sees them, whether in memory or over a socket. */
export function createClient(
  origin: string,
  fetch: Fetch,
  mailTo: (address: string, subject?: RegExp) => Promise<SentMail>
) {
  function apiWith(standing: Headers) {
    const call = (method: string) => async (path: string, data?: unknown, headers?: Headers) => {
      const json = data !== undefined && !(data instanceof FormData);
      const request = new Request(`${origin}/api/v1${path}`, {
        method,
        headers: { ...(json && { 'content-type': 'application/json' }), ...standing, ...headers },
        body: json ? JSON.stringify(data) : (data as FormData | undefined)
      });
      return read(await fetch(request));
    };
    return {
      headers: standing,
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE')
    };
  }

  const api = apiWith({});

  /** Acts in the given company, or else in the user's first. */
  async function signIn(email: string, companyId?: string, password = SEED_PASSWORD) {
    const { status, body: session } = await api.post('/auth/login', { email, password });
    if (status !== 200) throw new Error(`${email} could not sign in: ${session.code}`);
    const authorization = `Bearer ${session.accessToken}`;
    companyId ??= (await apiWith({ authorization }).get('/companies')).body.items?.[0]?.companyId;
    const member = apiWith({ authorization, ...(companyId && { 'x-company-id': companyId }) });

    async function proof(documentIds: string[]): Promise<string> {
      const sent = await member.post('/auth/otp/send', { documentIds });
      if (sent.status !== 200) throw new Error(`No code was sent: ${sent.body.code}`);
      const code = codeIn(await mailTo(email, /^\d{6}\b/));
      const verified = await member.post('/auth/otp/verify', { ...sent.body, code });
      if (verified.status !== 200) throw new Error(`The code was refused: ${verified.body.code}`);
      return verified.body.proof;
    }
    return { ...member, session, companyId: companyId!, proof };
  }

  /** Opens a portal page by its path or a mailed link, or posts a form to it. */
  async function page(link: string, form?: Record<string, string> | FormData, headers?: Headers) {
    const { pathname, search } = new URL(link, origin);
    const body = form instanceof FormData ? form : form && new URLSearchParams(form);
    const options = { method: form ? 'POST' : 'GET', body, headers, redirect: 'manual' as const };
    return read(await fetch(new Request(origin + pathname + search, options)));
  }

  return { api, apiWith, signIn, page, mailTo };
}

export type Client = ReturnType<typeof createClient>;
export type Api = Awaited<ReturnType<Client['signIn']>>;
