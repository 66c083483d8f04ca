import type { Language } from '@esign/domain';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

export type Html = ReturnType<typeof html>;

export interface View {
  title: string;
  body: Html;
  status?: ContentfulStatusCode;
  /** The paths of scripts of our own that enhance the page. */
  script?: string | string[];
}

export const STYLES_PATH = '/portal/styles.css';

export const layout = ({ title, body, script = [] }: View, language: Language) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · eSign Business</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${STYLES_PATH}" />
        ${[script].flat().map(path => html`<script src="${path}" defer></script>`)}
      </head>
      <body>
        <header>eSign Business</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
