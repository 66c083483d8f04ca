import type { MiddlewareHandler } from 'hono';
import type { AppEnv } from './context';

const PORTAL_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "script-src 'self'",
  "img-src 'self' data: blob:",
  "font-src 'self'",
  "connect-src 'self'",
  "frame-src 'self'",
  "object-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'self'"
].join('; ');

const DEFAULTS = Object.entries({
  'Cache-Control': 'no-store',
  'Content-Security-Policy': PORTAL_POLICY,
  'Cross-Origin-Opener-Policy': 'same-origin',
  // Links carry their tokens in the path.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'SAMEORIGIN'
});

/** Sets each header that the handler has not set itself. */
export const securityHeaders: MiddlewareHandler<AppEnv> = async (c, next) => {
  await next();
  const { headers } = c.res;
  for (const [name, value] of DEFAULTS) if (!headers.has(name)) headers.set(name, value);
  if (c.var.services.settings.publicUrl.startsWith('https:')) {
    headers.set('Strict-Transport-Security', 'max-age=31536000');
  }
};
