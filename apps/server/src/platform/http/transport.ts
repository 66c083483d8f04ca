import type { MiddlewareHandler } from 'hono';
import proxyAddress from 'proxy-addr';
import { isLoopback } from '../settings/loopback';
import type { Settings } from '../settings/settings';
import { ApiError } from './api-error';
import { API_PREFIX, type AppEnv } from './context';

/** Finds who is calling, and refuses what came over a network in the clear. */
export function checkTransport({ tls, trustedProxies }: Settings): MiddlewareHandler<AppEnv> {
  const isProxy = proxyAddress.compile(trustedProxies);
  return async (c, next) => {
    const incoming = c.env?.incoming;
    const peer = incoming?.socket.remoteAddress;
    const proxied = peer !== undefined && isProxy(peer, 0);
    const forwardedFor =
      proxied && proxyAddress(incoming as Parameters<typeof proxyAddress>[0], isProxy);
    c.set('clientAddress', forwardedFor || (peer ?? 'local'));

    const forwardedAs = proxied ? c.req.header('x-forwarded-proto') : undefined;
    const secure = forwardedAs
      ? /^https\b/i.test(forwardedAs)
      : tls !== undefined || !incoming || isLoopback(peer ?? '');
    // A load balancer probes health directly, and nothing secret travels with that.
    if (!secure && c.req.path !== `${API_PREFIX}/health`) throw new ApiError('https_required');
    await next();
  };
}
