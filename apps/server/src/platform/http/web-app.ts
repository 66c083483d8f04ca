import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import type { AppEnv } from './context';

const POLICY = [
  "default-src 'self'",
  // The PDF preview decodes some images in WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "media-src 'self' blob:",
  "worker-src 'self' blob:",
  // The server's address can be changed on the sign-in screen.
  "connect-src 'self' https: http://localhost:* http://127.0.0.1:* data: blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'"
].join('; ');

/** The export puts a hash of the content into these files' names. */
const isNamedByContent = (path: string) => /[.-][0-9a-f]{32}(@\dx)?\.\w+$/.test(path);

const withHeaders: MiddlewareHandler<AppEnv> = async (c, next) => {
  await next();
  if (!c.res.ok) return;
  const lasting = isNamedByContent(c.req.path);
  const modified = c.res.headers.get('Last-Modified');
  if (modified && modified === c.req.header('If-Modified-Since')) {
    await c.res.body?.cancel();
    c.res = new Response(null, { status: 304 });
  }
  c.res.headers.set('Content-Security-Policy', POLICY);
  c.res.headers.set('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** The app's web build, if it is there. A path that names no file is one of the app's screens. */
export function createWebApp(folder: string): Hono<AppEnv> | undefined {
  const index = join(folder, 'index.html');
  if (!existsSync(index)) return undefined;
  const serveIndex = serveStatic({ path: index });
  return new Hono<AppEnv>().get(
    '*',
    compress(),
    withHeaders,
    serveStatic({ root: folder }),
    (c, next) => (extname(c.req.path) ? next() : serveIndex(c, next))
  );
}
