import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from './api-error';
import { defineRoute, type Route } from './route';

export const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Whether the server is ready, and can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
  errors: ['not_ready'],
  async handle({ services: { db, log } }) {
    await sql`select 1`.execute(db).catch((err: unknown) => {
      log.error({ err }, 'the database does not answer');
      throw new ApiError('not_ready');
    });
    return { status: 'ok' as const };
  }
});

export function openApiRoute(allRoutes: () => Route[]): Route {
  let description: object | undefined;
  return defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    rateLimit: 'public',
    produces: 'application/json',
    async handle({ services }) {
      const { describeApi } = await import('./openapi');
      description ??= describeApi(allRoutes(), services.settings.publicUrl);
      return Response.json(description);
    }
  });
}
