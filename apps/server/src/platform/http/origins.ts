import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { isIP } from 'node:net';
import { isLoopback } from '../settings/loopback';
import type { Settings } from '../settings/settings';
import { ApiError } from './api-error';

/** Callers prove themselves by a header, never a cookie, so no origin gains anything by this. */
export const allowAnyOrigin = cors({
  maxAge: 7200,
  exposeHeaders: ['Content-Disposition', 'Retry-After']
});

/**
 * The demo's password is public, and people try it with their own documents. So a web site that
 * they have open must not reach it: neither from its own origin, nor by pointing its name here.
 */
export function refuseOtherSites({ publicUrl }: Settings): MiddlewareHandler {
  const isOurs = (name: string) => isLoopback(name) || name === new URL(publicUrl).hostname;
  return async (c, next) => {
    const origin = c.req.header('origin') ?? '';
    const { hostname } = new URL(c.req.url);
    const foreign = URL.canParse(origin) ? !isOurs(new URL(origin).hostname) : origin !== '';
    // The portal's own forms post with the origin `null`, and nobody else can read their answers.
    const readable = c.req.path.startsWith('/api/');
    if ((foreign && readable) || !(isIP(hostname) || isOurs(hostname))) {
      throw new ApiError('demo_is_local');
    }
    await next();
  };
}
