import { errorBodySchema, ERRORS, type ErrorCode } from '@esign/domain';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';
import { version } from '../../../../../package.json';
import { API_PREFIX } from './context';
import type { UploadRule } from './multipart';
import type { Route } from './route';

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });
const errorBody = errorBodySchema.meta({ id: 'Error' });
const actsInCompany = ({ access }: Route) => access !== 'public' && access !== 'signedIn';

function describeRefusals(route: Route): RouteConfig['responses'] {
  const codes = new Set<ErrorCode>(route.errors);
  if (route.access !== 'public') codes.add('unauthenticated');
  if (route.access !== 'public' && !route.allowsOverduePassword) {
    codes.add('password_change_required');
  }
  if (actsInCompany(route)) codes.add('company_required').add('not_found');
  if (actsInCompany(route) && route.access !== 'member') codes.add('role_forbidden');
  if (route.body ?? route.query) codes.add('invalid_input');
  if (route.upload) codes.add(route.upload.tooLarge ?? 'file_too_large');
  if (route.rateLimit) codes.add('rate_limited');

  const responses: Record<number, { description: string; content: ReturnType<typeof asJson> }> = {};
  for (const code of codes) {
    const response = (responses[ERRORS[code].status] ??= {
      description: '',
      content: asJson(errorBody)
    });
    response.description += `- \`${code}\`: ${ERRORS[code].en}\n`;
  }
  return responses;
}

function describeSuccess({ response, produces, status }: Route): RouteConfig['responses'] {
  if (response) return { [status ?? 200]: { description: 'Done', content: asJson(response) } };
  if (produces) return { 200: { description: 'Done', content: { [produces]: { schema: {} } } } };
  return { 204: { description: 'Done' } };
}

function describeUpload({ files, json }: UploadRule, body: z.ZodType | undefined) {
  const parts: Record<string, z.ZodType> = {};
  if (json && body) parts[json] = body;
  else if (body instanceof z.ZodObject) Object.assign(parts, body.shape);
  for (const [name, bytes] of Object.entries(files)) {
    parts[name] = z.string().meta({ format: 'binary', description: `At most ${bytes} bytes` });
  }
  const encoding = json ? { [json]: { contentType: 'application/json' } } : undefined;
  return { 'multipart/form-data': { schema: z.object(parts), encoding } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, access, upload, query } = route;
  const body = route.documentedBody ?? route.body;
  const params = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, z.string()]);
  const headers = Object.entries(route.headers ?? {}).map(([name, use]): [string, z.ZodType] => [
    name,
    z.string().optional().describe(use)
  ]);
  if (actsInCompany(route))
    headers.push(['X-Company-Id', z.string().describe('The active company')]);
  const content = upload ? describeUpload(upload, body) : body && asJson(body);

  return {
    method,
    path,
    summary,
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ accessToken: [] }],
    request: {
      params: z.object(Object.fromEntries(params)),
      headers: z.object(Object.fromEntries(headers)),
      query: query instanceof z.ZodObject ? query : undefined,
      body: content && { required: true, content }
    },
    responses: { ...describeSuccess(route), ...describeRefusals(route) }
  };
}

export function describeApi(routes: Route[], publicUrl: string): object {
  const api = new OpenAPIHono();
  api.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer'
  });
  for (const route of routes) api.openAPIRegistry.registerPath(describeRoute(route));
  return api.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'eSign Business', version },
    servers: [{ url: publicUrl + API_PREFIX }]
  });
}
