export const styles = `
:root {
  color-scheme: light dark;
  --ground: #f2f2f7; --card: #fff; --text: #11141a; --muted: #59606e; --line: #d8dae0;
  --edge: #7c8390; --accent: #0b4ea2; --on-accent: #fff;
  --success: #14663a; --warning: #7d4e00; --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000; --card: #1c1c1e; --text: #f4f5f7; --muted: #a6abb6; --line: #38383c;
    --accent: #8ab8ff; --on-accent: #06203f;
    --success: #6fd69a; --warning: #f2c063; --danger: #ff9b93;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Montserrat, system-ui, sans-serif;
}
header, main { max-width: 40rem; margin: 0 auto; padding: 1rem; }
header { padding-bottom: 0; color: var(--accent); font-weight: 700; text-align: center; }
h1 { margin: 0.5rem 0 1rem; font-size: 1.5rem; line-height: 1.25; text-align: center; }
h2 { margin: 0 0 0.5rem; font-size: 1.0625rem; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.card { margin: 0 0 1rem; padding: 1.25rem; border-radius: 20px; background: var(--card); }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.muted { color: var(--muted); font-size: 0.875rem; }
.mono { font-family: ui-monospace, monospace; font-size: 0.875rem; }
.center { text-align: center; }
.rows { margin: 0; padding: 0; list-style: none; }
.rows > li { padding: 0.75rem 0; }
.rows > li + li { border-top: 1px solid var(--line); }
.fact, .field { margin: 0 0 1rem; }
.fact > * { display: block; }
.field label { display: block; margin-bottom: 0.25rem; font-weight: 600; }
.field p { margin: 0.25rem 0 0; font-size: 0.875rem; }
input:not([type=checkbox]), textarea {
  width: 100%; min-height: 48px; padding: 0.625rem 0.75rem; font: inherit; color: inherit;
  border: 1px solid var(--edge); border-radius: 12px; background: transparent;
}
input[type=checkbox] { width: 1.5rem; height: 1.5rem; vertical-align: middle; accent-color: var(--accent); }
input[aria-invalid=true] { border-color: var(--danger); }
button, .button {
  display: block; width: 100%; min-height: 48px; margin: 0.75rem 0 0; padding: 0.75rem 1rem;
  border: 0; border-radius: 24px; background: var(--accent); color: var(--on-accent);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
button:active, .button:active { opacity: 0.75; }
.secondary, .danger { background: none; color: var(--accent); box-shadow: inset 0 0 0 1px; }
.danger { color: var(--danger); }
.tone-neutral { color: var(--muted); }
.tone-info { color: var(--accent); }
.tone-success { color: var(--success); }
.tone-warning { color: var(--warning); }
.tone-danger { color: var(--danger); }
.pill, .notice { background: color-mix(in srgb, currentColor 9%, var(--card)); }
.pill { display: inline-block; padding: 0.25rem 0.75rem; border-radius: 1rem; font-size: 0.875rem; font-weight: 600; }
.notice { margin: 0 0 1rem; padding: 0.75rem 1rem; border-radius: 12px; }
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
.choice { display: flex; gap: 0.75rem; }
.choice input { flex: none; margin: 0; }
summary { margin: -0.75rem 0; padding: 0.75rem 0; font-weight: 600; cursor: pointer; }
details.card > summary:first-child { margin-top: -0.75rem; }
details[open] > summary { margin-bottom: 0; }
.rules { margin: -0.5rem 0 1rem; padding: 0; list-style: none; }
.rules li::before { content: '○'; display: inline-block; width: 1.25rem; }
.rules .tone-success::before { content: '✓'; }
`;
