import type { Language } from '@esign/domain';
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

/** One page of the portal. Anyone may open it, so what is private lies behind a token in its path. */
export interface Page<Path extends string = string, FileName extends string = string> {
  method: 'get' | 'post';
  path: Path;
  upload?: UploadRule<FileName>;
  handle(visit: {
    services: Services;
    params: Params<Path>;
    query: Form;
    form: Form;
    files: Record<FileName, UploadedFile>;
    language: Language;
  }): View | Response | Promise<View | Response>;
}

export function definePage<Path extends string, FileName extends string = never>(
  page: Page<Path, FileName>
): Page {
  return page as Page;
}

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
  const run = async ({ fields, files }: Upload) => {
    const missing = Object.keys(page.upload?.files ?? {}).find(name => !files[name]);
    if (missing) throw new InvalidInput({ [missing]: 'required' });
    return page.handle({ ...visit, form: fields, files });
  };

  const result = page.upload
    ? await withUpload(c, page.upload, run)
    : await run({ fields: page.method === 'post' ? await readForm(c) : {}, files: {} });
  return 'title' in result ? c.html(layout(result, language), result.status) : result;
}

const readForm = async (c: AppContext) =>
  Object.fromEntries(new URLSearchParams(await readText(c)));
