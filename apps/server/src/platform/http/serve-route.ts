import { problemWith } from '@esign/domain';
import type { Account, Gate, Member } from './caller';
import { ApiError, InvalidInput, parseInput, problemsOf } from './api-error';
import { languageOf, paramsOf, type AppContext } from './context';
import { withUpload, type Upload, type UploadRule } from './multipart';
import { readJson } from './request-body';
import type { Route } from './route';

/** Checks who is calling, then what they sent, and only then runs the route. */
export async function serveRoute(c: AppContext, route: Route, gate: Gate): Promise<Response> {
  const caller = await authorize(c, route, gate);
  const params = paramsOf(c);
  const query = route.query && parseInput(route.query, withoutBlanks(c.req.query()));
  const run = async (body: unknown, files: Upload['files']) =>
    route.handle({
      services: c.var.services,
      caller,
      params,
      query,
      body,
      files,
      language: languageOf(c),
      header: name => c.req.header(name)
    });

  const rule = route.upload;
  const result = rule
    ? await withUpload(c, rule, upload => run(parseUpload(route, rule, upload), upload.files))
    : await run(route.body && parseInput(route.body, await readJson(c)), {});

  if (route.produces) return result as Response;
  if (!route.response) return c.body(null, 204);
  return c.json(route.response.parse(result) as object, route.status ?? 200);
}

/** `?status=&q=` asks for no filter. */
const withoutBlanks = (query: Record<string, string>) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

async function authorize(
  c: AppContext,
  route: Route,
  gate: Gate
): Promise<Account | Member | undefined> {
  if (route.access === 'public') return undefined;
  const { services, logged } = c.var;
  const token = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
  const { account, passwordOverdue } = await gate.authenticate(services, token);
  logged.userId = account.userId;
  if (passwordOverdue && !route.allowsOverduePassword) {
    throw new ApiError('password_change_required');
  }
  if (route.access === 'signedIn') return account;

  // A path may name the company, but not one other than the active one.
  const named = paramsOf(c).companyId;
  const companyId = c.req.header('x-company-id')?.toLowerCase() || named;
  if (!companyId) throw new ApiError('company_required');
  if (named && named !== companyId) throw new ApiError('not_found');

  const permission = route.access === 'member' ? undefined : route.access;
  const member = await gate.requireMember(services, account, companyId, permission);
  logged.companyId = member.companyId;
  return member;
}

function parseUpload(route: Route, rule: UploadRule, { fields, files }: Upload): unknown {
  const parsed = route.body?.safeParse(
    rule.json ? parseJsonPart(rule.json, fields[rule.json]) : fields
  );
  const problems = problemsOf(parsed?.error, rule.json);
  for (const name of Object.keys(rule.files))
    if (!files[name] && !rule.optional) problems[name] = 'required';
  if (Object.keys(problems).length > 0) throw new InvalidInput(problems);
  return parsed?.data;
}

function parseJsonPart(name: string, text = ''): unknown {
  if (!text.trim()) return undefined;
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    throw new InvalidInput({ [name]: problemWith('json_invalid', (error as SyntaxError).message) });
  }
}
