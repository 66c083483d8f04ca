import { Hono, type MiddlewareHandler } from 'hono';
import { authenticate } from '../features/accounts/authenticate';
import { requireMember } from '../features/companies/require-member';
import { errorView } from '../features/portal/error-view';
import { layout } from '../features/portal/layout';
import { servePage, type Page } from '../features/portal/page';
import { pageList } from './page-list';
import type { Services } from '../platform/services';
import { ApiError, toApiError } from '../platform/http/api-error';
import {
  API_PREFIX,
  languageOf,
  routerPath,
  type AppContext,
  type AppEnv
} from '../platform/http/context';
import { bodyLimit, type UploadRule } from '../platform/http/multipart';
import { allowAnyOrigin, refuseOtherSites } from '../platform/http/origins';
import { createRateLimiter, type RateGroup } from '../platform/http/rate-limit';
import { discardBody } from '../platform/http/request-body';
import { routeList } from './route-list';
import { securityHeaders } from '../platform/http/security-headers';
import { serveRoute } from '../platform/http/serve-route';
import { checkTransport } from '../platform/http/transport';

interface Extras {
  pages?: Page[];
  /** Answers what is neither the API nor the portal. */
  webApp?: Hono<AppEnv>;
}

interface Endpoint {
  method: string;
  path: string;
  rateLimit?: RateGroup;
  upload?: UploadRule;
}

export function createApp(services: Services, { pages = [], webApp }: Extras = {}): Hono<AppEnv> {
  const app = new Hono<AppEnv>({ strict: false });
  const limited = createRateLimiter(services.clock);

  function mount(endpoint: Endpoint, serve: (c: AppContext) => Promise<Response>) {
    const { method, path, rateLimit, upload } = endpoint;
    app.on(method, routerPath(path), c => {
      c.var.logged.route = path;
      async function refuse(error: unknown) {
        await discardBody(c, bodyLimit(upload));
        return answerFailure(error, c);
      }
      const answer = () => serve(c).catch(refuse);
      return rateLimit ? limited(c, rateLimit, answer).catch(refuse) : answer();
    });
  }

  app.use(logRequests(services), securityHeaders, closeUnsentBody);
  if (services.settings.mode === 'demo') app.use(refuseOtherSites(services.settings));
  app.use('/api/*', allowAnyOrigin);
  app.use(checkTransport(services.settings));

  for (const route of routeList) {
    mount({ ...route, path: API_PREFIX + route.path }, c =>
      serveRoute(c, route, { authenticate, requireMember })
    );
  }
  for (const page of [...pageList, ...pages]) {
    mount({ ...page, rateLimit: 'public' }, c => servePage(c, page));
  }

  const notFound = (c: AppContext) => answerFailure(new ApiError('not_found'), c);
  for (const ours of ['/api/*', '/portal/*', '/demo/*']) app.all(ours, notFound);
  if (webApp) app.route('/', webApp);
  return app.notFound(notFound).onError(answerFailure);
}

/** A line names the route's pattern and never the path, which may hold a link's token. */
function logRequests(services: Services): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const began = performance.now();
    c.set('services', services);
    c.set('logged', {});
    await next();
    const { logged, clientAddress: address } = c.var;
    const { status } = c.res;
    const routine = status < 400 && (!logged.route || logged.route === `${API_PREFIX}/health`);
    const ms = Math.round(performance.now() - began);
    const line = { method: c.req.method, ...logged, status, ms, address };
    services.log[routine ? 'debug' : 'info'](line, 'request');
  };
}

/** Hono answers HEAD by running GET and dropping the body, which would leave its file open. */
const closeUnsentBody: MiddlewareHandler<AppEnv> = async (c, next) => {
  await next();
  if (c.req.method === 'HEAD') await c.res.body?.cancel();
};

function answerFailure(err: unknown, c: AppContext): Response | Promise<Response> {
  const error = toApiError(err);
  const { services, logged } = c.var;
  logged.code = error.code;
  if (error !== err) services.log.error({ err, route: logged.route }, 'request failed');

  const language = languageOf(c);
  return c.req.path.startsWith('/api/')
    ? c.json(error.describe(language), error.status, error.headers)
    : c.html(layout(errorView(error, language), language), error.status, error.headers);
}
