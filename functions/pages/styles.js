/** The style sheet of every served page. The tokens are those of the app's theme. */
export const STYLES = /* CSS */ `
:root {
  color-scheme: light dark;
  --header: #085ca7; --primary: #085ca7; --on-primary: #ffffff; --primary-tint: #e4eef8;
  --background: #f1f2f7; --card: #ffffff; --input-background: #f1f2f7; --border: #e2e2e2;
  --text: #121820; --secondary-text: #5a616b;
  --success: #086e19; --error: #c62828; --warning: #7a4f00; --warning-tint: #fff1cc;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: #0b3a66; --primary: #83b8ea; --on-primary: #0e1116; --primary-tint: #17314b;
    --background: #0e1116; --card: #191d24; --input-background: #262b34; --border: #30363f;
    --text: #f2f4f7; --secondary-text: #a9b1bc;
    --success: #6fd387; --error: #ff8a80; --warning: #ffd37a; --warning-tint: #3a2e10;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.45 Inter, system-ui, sans-serif;
}
header { background: var(--header); color: #ffffff; padding: 24px 16px 56px; }
header > div { display: flex; align-items: center; gap: 12px; max-width: 28rem; margin: auto; }
header svg { flex: none; }
header strong { display: block; font-size: 1.0625rem; line-height: 1.3; }
header small { display: block; font-size: 0.875rem; opacity: 0.9; }
main, form, .stack { display: grid; gap: 16px; grid-template-columns: minmax(0, 1fr); }
main {
  width: min(28rem, 100% - 32px); margin: -32px auto 0; padding: 24px clamp(16px, 5vw, 24px);
  background: var(--card); border-radius: 16px; box-shadow: 0 2px 6px rgb(0 0 0 / 5%);
}
h1 { font-size: clamp(1.375rem, 6.5vw, 1.75rem); line-height: 1.2; letter-spacing: -0.01em; }
h1, h2, strong, label { font-weight: 600; }
h2 { font-size: 1.0625rem; }
a { color: var(--primary); }
ol, ul { padding-left: 1.25rem; }
hr { border: 0; border-top: 1px solid var(--border); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.hint { color: var(--secondary-text); font-size: 0.875rem; }
.lead { color: var(--secondary-text); }
.field { display: grid; gap: 6px; }
input {
  width: 100%; min-height: 48px; padding: 0 12px; font: inherit; color: inherit;
  background: var(--input-background); border: 2px solid transparent; border-radius: 10px;
}
input:focus-visible { outline: 0; border-color: var(--primary); background: var(--card); }
input[aria-invalid='true'] { border-color: var(--error); }
button, .button {
  display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%;
  min-height: 52px; padding: 8px 16px; font: inherit; font-weight: 600; text-align: center;
  text-decoration: none; color: var(--on-primary); background: var(--primary);
  border: 1px solid var(--primary); border-radius: 14px; cursor: pointer;
}
button:active, a:active { opacity: 0.75; }
.secondary { color: var(--primary); background: transparent; }
.error { color: var(--error); font-size: 0.875rem; }
.success { color: var(--success); }
.notice, .warning { padding: 12px; border-radius: 10px; font-size: 0.875rem; }
.notice { background: var(--primary-tint); }
.warning { color: var(--warning); background: var(--warning-tint); }
.code {
  padding: 12px; text-align: center; font-weight: 600; font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em; background: var(--input-background); border-radius: 10px;
}
.code.large { font-size: 1.75rem; }
.qr-code { justify-self: center; max-width: 100%; height: auto; border-radius: 10px; }
footer { padding: 24px 16px; text-align: center; color: var(--secondary-text); font-size: 0.8125rem; }
`;
