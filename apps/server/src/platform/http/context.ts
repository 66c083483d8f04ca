import { LANGUAGES, type Language } from '@esign/domain';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import type { Services } from '../services';
import { ApiError } from './api-error';

export const API_PREFIX = '/api/v1';

export interface AppEnv {
  /** Absent when the app is called in memory. */
  Bindings: Partial<HttpBindings>;
  Variables: {
    services: Services;
    clientAddress: string;
    /** What the request's log line says besides its outcome. */
    logged: { route?: string; userId?: string; companyId?: string; code?: string };
  };
}

export type AppContext = Context<AppEnv>;

export function languageOf(c: AppContext): Language {
  const chosen = accepts(c, {
    header: 'Accept-Language',
    supports: [...LANGUAGES],
    default: 'en',
    match: (wanted, { supports, default: fallback }) =>
      wanted
        .filter(({ q }) => q > 0)
        .sort((a, b) => b.q - a.q)
        // Older Android still says `in` for Indonesian.
        .map(({ type }) =>
          type
            .toLowerCase()
            .replace(/[-_].*/, '')
            .replace(/^in$/, 'id')
        )
        .find(language => supports.includes(language)) ?? fallback
  });
  return chosen as Language;
}

type ParamNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamNames<Rest>
  : never;
export type Params<Path> = Record<ParamNames<Path>, string>;

/** From OpenAPI's `{id}` to the router's `:id`. */
export const routerPath = (path: string) => path.replace(/\{(\w+)\}/g, ':$1');

/** Ids are stored in lower case, and nothing is named by a control character. */
export function paramsOf(c: AppContext): Record<string, string> {
  const params = Object.entries<string>(c.req.param());
  if (params.some(([, value]) => /\p{Cc}/u.test(value))) throw new ApiError('not_found');
  return Object.fromEntries(
    params.map(([name, value]) => [name, /^id$|Id$/.test(name) ? value.toLowerCase() : value])
  );
}
