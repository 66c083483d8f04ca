import { html } from 'hono/html';
import { defineAsset } from './page';

/** Ignores a second tap on a form, and reloads a page that waits once its `watch` has news. */
export const pageScript = defineAsset(
  '/portal/page.js',
  'text/javascript',
  `let submittedAt = -Infinity;
addEventListener('submit', event => {
  if (event.defaultPrevented) return;
  if (event.timeStamp - submittedAt < 5000) event.preventDefault();
  else submittedAt = event.timeStamp;
});

(async watched => {
  for (let wait = 500; watched; wait = Math.min(wait * 1.3, 5000)) {
    await new Promise(resolve => setTimeout(resolve, wait));
    if (document.hidden) continue;
    const hasNews = await fetch(watched.watch)
      .then(async answer =>
        answer.ok ? (await answer.text()) !== watched.state : [404, 410].includes(answer.status)
      )
      .catch(() => false);
    if (hasNews) return location.reload();
  }
})(document.querySelector('[data-watch]')?.dataset);`
);

/** Has the page at `path` reload when `path/state` no longer answers with `state`. */
export const watch = (path: string, state: string) =>
  html`<span hidden data-watch="${path}/state" data-state="${state}"></span>`;
