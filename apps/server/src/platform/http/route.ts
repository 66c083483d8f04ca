import type { ErrorCode, Language, Permission } from '@esign/domain';
import type { z } from 'zod';
import type { Account, Member } from './caller';
import type { Services } from '../services';
import type { Params } from './context';
import type { UploadedFile, UploadRule } from './multipart';
import type { RateGroup } from './rate-limit';

/** Who may call: anyone, anyone signed in, any member of the company, or one with a permission. */
export type Access = 'public' | 'signedIn' | 'member' | Permission;

type CallerOf<Rule extends Access> = Rule extends 'public'
  ? undefined
  : Rule extends 'signedIn'
    ? Account
    : Member;

/** One API call. Its access check, validation and OpenAPI entry all come from this. */
export interface Route<
  Path extends string = string,
  Rule extends Access = Access,
  Query = unknown,
  Body = unknown,
  Result = unknown,
  FileName extends string = string
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: Path;
  summary: string;
  access: Rule;
  allowsOverduePassword?: boolean;
  rateLimit?: RateGroup;
  query?: z.ZodType<Query>;
  /** The JSON body, or the text parts of an upload. */
  body?: z.ZodType<Body>;
  /** What the OpenAPI document shows instead, where the handler checks the body itself. */
  documentedBody?: z.ZodType;
  upload?: UploadRule<FileName>;
  /** Optional request headers, with what each is for. */
  headers?: Record<string, string>;
  /** The result passes through this, so nothing that it does not name is sent. */
  response?: z.ZodType<Result>;
  /** The media type, when the handler answers with a `Response` of its own. */
  produces?: string;
  status?: 201;
  /** The refusals particular to this call, for the OpenAPI document. */
  errors?: ErrorCode[];
  handle(call: {
    services: Services;
    caller: CallerOf<Rule>;
    params: Params<Path>;
    query: Query;
    body: Body;
    files: Record<FileName, UploadedFile>;
    language: Language;
    header(name: string): string | undefined;
  }): NoInfer<Result> | Promise<NoInfer<Result>>;
}

export function defineRoute<
  Path extends string,
  Rule extends Access,
  Query = undefined,
  Body = undefined,
  Result = Response | void,
  FileName extends string = never
>(route: Route<Path, Rule, Query, Body, Result, FileName>): Route {
  return route as Route;
}
