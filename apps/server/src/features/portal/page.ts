import type { Language } from '@esign/domain';
import { stat } from 'node:fs/promises';
import { InvalidInput } from '../../platform/http/api-error';
import { languageOf, paramsOf, type AppContext, type Params } from '../../platform/http/context';
import {
  withUpload,
  type Upload,
  type UploadedFile,
  type UploadRule
} from '../../platform/http/multipart';
import { readText } from '../../platform/http/request-body';
import type { Services } from '../../platform/services';
import { layout, type View } from './layout';

export type Form = Partial<Record<string, string>>;

export interface Visit<Path extends string, FileName extends string = never> {
  services: Services;
  params: Params<Path>;
  query: Form;
  form: Form;
  files: Record<FileName, UploadedFile>;
  language: Language;
}

/** One page of the portal. Anyone may open it, so what is private lies behind a token in its path. */
export interface Page<Path extends string = string, FileName extends string = string> {
  method: 'get' | 'post';
  path: Path;
  upload?: UploadRule<FileName>;
  handle(visit: Visit<Path, FileName>): View | Response | Promise<View | Response>;
}

export function definePage<Path extends string, FileName extends string = never>(
  page: Page<Path, FileName>
): Page {
  return page as Page;
}

/** Answers a form with another page, so that a reload repeats nothing. */
export const seeOther = (location: string) =>
  new Response(null, { status: 303, headers: { Location: location } });

/** A script or style sheet of the portal. */
export const defineAsset = (path: string, type: string, content: string) =>
  definePage({
    method: 'get',
    path,
    handle: () =>
      new Response(content, {
        headers: { 'Content-Type': `${type}; charset=utf-8`, 'Cache-Control': 'max-age=600' }
      })
  });

export async function servePage(c: AppContext, page: Page): Promise<Response> {
  const language = languageOf(c);
  const visit = { services: c.var.services, params: paramsOf(c), query: c.req.query(), language };
  const run = async ({ fields, ...upload }: Upload) => {
    const files = await chosenFiles(upload.files);
    const missing = Object.keys(page.upload?.files ?? {}).find(name => !files[name]);
    if (missing && !page.upload?.optional) throw new InvalidInput({ [missing]: 'required' });
    return page.handle({ ...visit, form: fields, files });
  };

  const result = page.upload
    ? await withUpload(c, page.upload, run)
    : await run({ fields: page.method === 'post' ? await readForm(c) : {}, files: {} });
  return 'title' in result ? c.html(layout(result, language), result.status) : result;
}

/** A browser sends an empty file for an input that was left alone. */
async function chosenFiles(files: Upload['files']) {
  const chosen: Upload['files'] = {};
  for (const [name, file] of Object.entries(files)) {
    if ((await stat(file.path)).size > 0) chosen[name] = file;
  }
  return chosen;
}

const readForm = async (c: AppContext) =>
  Object.fromEntries(new URLSearchParams(await readText(c)));
