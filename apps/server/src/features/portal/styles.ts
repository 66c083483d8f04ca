import { fontFaces } from './fonts';

/** The colours are those of apps/mobile/src/theme.ts. */
export const styles = `
${fontFaces}
:root {
  color-scheme: light dark;
  --ground: #F2F2F7; --card: #FFFFFF; --text: #111827; --muted: #596071; --line: #DCDDE4;
  --edge: #85899A; --accent: #0A5BA8; --solid: #0A5BA8; --wash: #E0EDFA;
  --success: #0B6B42; --warning: #845000; --danger: #B3261E;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000000; --card: #1C1C1E; --text: #F7F8FA; --muted: #A6ABB8; --line: #38383C;
    --edge: #7C7F8A; --accent: #74B4F7; --solid: #1767BD; --wash: #122C49;
    --success: #6ED9A3; --warning: #F5C462; --danger: #FF9A91;
  }
}
[hidden] { display: none !important; }
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 500 0.9375rem/1.45 Montserrat, system-ui, sans-serif;
}
header, main { max-width: 40rem; margin: 0 auto; padding: 1rem; }
header { padding-bottom: 0; color: var(--accent); font-weight: 700; text-align: center; }
h1 { margin: 0.5rem 0 1rem; font-size: 1.375rem; line-height: 1.25; text-align: center; }
h2 { margin: 0 0 0.75rem; font-size: 1.0625rem; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.card { margin: 0 0 1rem; padding: 1.25rem; border-radius: 20px; background: var(--card); }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.muted { color: var(--muted); font-size: 0.8125rem; }
.mono { font-family: ui-monospace, monospace; font-size: 0.8125rem; }
.lead { margin: 0 0 1.25rem; color: var(--muted); text-align: center; }
.written { font-weight: 500; white-space: pre-line; }
.center { text-align: center; }
.rows { margin: 0; padding: 0; list-style: none; }
.rows > li { padding: 0.75rem 0; }
.rows > li + li { border-top: 1px solid var(--line); }
.fact, .field { margin: 0 0 1rem; }
.fact > * { display: block; }
.field label { display: block; margin-bottom: 0.25rem; font-weight: 600; }
.field p { margin: 0.25rem 0 0; font-size: 0.8125rem; }
input:not([type=checkbox]), textarea {
  width: 100%; min-height: 48px; padding: 0.625rem 0.75rem; font: inherit; font-size: 1rem; color: inherit;
  border: 1px solid var(--edge); border-radius: 14px; background: transparent;
}
input[type=checkbox] { width: 1.5rem; height: 1.5rem; vertical-align: middle; accent-color: var(--accent); }
input[aria-invalid=true] { border-color: var(--danger); }
button, .button {
  display: block; width: 100%; min-height: 52px; margin: 0.75rem 0 0; padding: 0.9375rem 1rem;
  border: 0; border-radius: 26px; background: var(--solid); color: #FFFFFF;
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
/* A second tap must not press what the first one has just opened. */
@keyframes deaf { from, to { pointer-events: none; } }
button, a { animation: deaf 400ms; }
button:active, .button:active { opacity: 0.75; }
.secondary { background: var(--wash); color: var(--accent); }
.plain { margin: 0 0 0.5rem; background: none; color: var(--accent); }
.danger { color: var(--danger); }
button:disabled { background: var(--line); color: var(--muted); cursor: default; }
.tone-neutral { color: var(--muted); }
.tone-info { color: var(--accent); }
.tone-success { color: var(--success); }
.tone-warning { color: var(--warning); }
.tone-danger { color: var(--danger); }
.pill, .notice, .danger { background: color-mix(in srgb, currentColor 9%, var(--card)); }
.pill { display: inline-block; padding: 0.25rem 0.75rem; border-radius: 1rem; font-size: 0.8125rem; font-weight: 600; }
.notice { margin: 0 0 1rem; padding: 0.75rem 1rem; border-radius: 12px; }
.notice > * { margin: 0.25rem 0; }
.status { margin: 0 0 1.5rem; text-align: center; }
.status .pill { padding: 0.5rem 1rem; border-radius: 20px; font-size: 1rem; }
main:has(> .emblem) { display: flex; flex-direction: column; }
.emblem {
  order: -1; align-self: center; width: 66px; height: 66px; padding: 16px; margin-bottom: 0.25rem;
  border: 1px solid var(--line); border-radius: 50%; background: var(--card);
  fill: none; stroke: var(--accent); stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round;
}
.person { display: flex; flex-wrap: wrap; gap: 0.25rem 0.75rem; align-items: center; }
.person > :first-child { flex: 1 1 8rem; }
.person .muted { display: block; }
.choice { display: flex; gap: 0.75rem; margin-bottom: 1rem; }
.choice input { flex: none; margin: 0; }
summary { margin: -0.75rem 0; padding: 0.75rem 0; font-weight: 600; cursor: pointer; }
details.card > summary:first-child { margin-top: -0.75rem; }
details[open] > summary { margin-bottom: 0; }
.rules { margin: -0.5rem 0 1rem; padding: 0; list-style: none; }
.rules li::before { content: '○'; display: inline-block; width: 1.25rem; }
.rules .tone-success::before { content: '✓'; }
.photo {
  position: relative; display: grid; place-items: center; min-height: 6rem; overflow: hidden;
  border-radius: 14px; background: var(--wash); color: var(--accent); font-weight: 600;
}
.photo:active { opacity: 0.75; }
.photo:has(:focus-visible) { outline: 3px solid var(--accent); outline-offset: 2px; }
.photo input { position: absolute; inset: 0; height: 100%; opacity: 0; cursor: pointer; }
.photo img { max-width: 90%; max-height: 12rem; margin-top: 1rem; border-radius: 8px; }
.photo span { padding: 0.75rem; }
.photo img[hidden] ~ .retake, .photo img:not([hidden]) ~ .take { display: none; }
.pages figure { margin: 0 0 0.75rem; }
.pages > .button { margin: 0 0 1rem; }
.page { position: relative; margin-bottom: 0.375rem; background: #FFFFFF; box-shadow: 0 0 0 1px var(--line); }
.page > svg { display: block; width: 100%; }
/* The first page has a slow link to itself. */
@media (scripting: enabled) { .pages:not(.begun) img[loading=lazy] { display: none; } }
.page img, .marks, .failed { position: absolute; inset: 0; width: 100%; height: 100%; overflow: visible; }
.page .mark { fill: #0A5BA822; stroke: #0A5BA8; stroke-width: 1.5; }
.page text { fill: #0A5BA8; font-size: 14px; font-weight: 600; text-anchor: middle; }
.failed { display: grid; place-content: center; padding: 1rem; background: var(--card); }
.spoken { position: absolute; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
.drawn > summary { margin: 0; color: var(--accent); }
.drawn .choice { margin-top: 1rem; }
.drawn:has(:checked) .pad { opacity: 0.3; pointer-events: none; }
.pad { display: grid; grid-template-columns: 1fr auto; align-items: center; margin-bottom: 0.5rem; }
.pad h2 { margin: 0; font-size: 0.9375rem; }
.pad button { width: auto; margin: 0 -1rem 0 0; background: none; color: var(--accent); }
.pad .ink, .pad p { grid-column: 1 / -1; }
.pad .ink { touch-action: none; cursor: crosshair; }
.ink { display: block; width: 100%; border-radius: 14px; background: #FFFFFF; box-shadow: 0 0 0 1px var(--line); user-select: none; }
.ink-initials { width: 50%; }
.ink line { stroke: #DCDDE4; stroke-width: 3; }
.ink path { fill: none; stroke: #08498A; stroke-linecap: round; stroke-linejoin: round; }
#sign, #reject, #pages { scroll-margin-top: 1rem; }
`;
