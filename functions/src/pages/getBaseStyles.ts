import type { ServerConfig } from '../common/FunctionContext';
import { getPagePath } from './getPagePath';

const FONT_WEIGHT_NAMES = { 500: 'Medium', 700: 'Bold', 800: 'ExtraBold' };

/** Matches a phone with enlarged text, because `em` in a query is the browser's default font size. */
export const LARGE_TEXT_QUERY = '@media (max-width: 19em)';

const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --primary: #d03f74; --primary-button: #d03f74; --primary-text: #b52d60; --primary-tint: #fbecf1;
  --background: #f8f9fa; --surface: #fff; --input: #f0f1f4; --border: #e9ecef;
  --text: #17151f; --text-secondary: #626b74; --success: #1a7a43; --success-tint: #e2f2e8;
  --warning: #7a5200; --warning-tint: #fff2cc; --error: #c62839;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #ff7fab; --primary-text: #ff9cbe; --primary-tint: #3a1f2e;
    --background: #121118; --surface: #1e1c27; --input: #2a2835; --border: #302e3b;
    --text: #f5f3f8; --text-secondary: #a9a6b6; --success: #5fd08d; --success-tint: #18322a;
    --warning: #ffd37a; --warning-tint: #3a2f17; --error: #ff8a94;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100dvh;
  max-width: 680px; margin: 0 auto; padding: 0 16px; background: var(--background); color: var(--text);
  font: 500 1rem/1.5 'Plus Jakarta Sans', system-ui, sans-serif; overflow-wrap: anywhere; text-wrap: pretty;
}
main, .card, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.25; letter-spacing: -0.025em; }
h2 { font-size: 1.1875rem; font-weight: 800; line-height: 1.3; letter-spacing: -0.015em; }
a { color: var(--primary-text); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.site-header { display: flex; align-items: center; gap: 10px; padding: 16px 0; color: var(--primary); font-size: 1.375rem; font-weight: 800; letter-spacing: -0.025em; }
.site-header img { border-radius: 11px; }
.site-footer { display: flex; flex-wrap: wrap; justify-content: center; margin-top: auto; padding: 16px 0 24px; }
.site-footer a { padding: 12px 0.45em; color: var(--text-secondary); font-size: 0.8125rem; }
.card { padding: 18px; border-radius: 18px; background: var(--surface); box-shadow: 0 2px 10px rgb(23 21 31 / 5%); }
.banner { display: block; width: 100%; aspect-ratio: 2; border-radius: 24px; object-fit: cover; object-position: 50% 35%; }
.secondary { color: var(--text-secondary); }
.button {
  display: flex; align-items: center; justify-content: center; min-height: 50px; padding: 8px 16px; border: 0; border-radius: 15px;
  background: var(--primary-button); color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button.tinted { background: var(--primary-tint); color: var(--primary-text); }
.button:active { opacity: 0.82; }
${LARGE_TEXT_QUERY} {
  h1 { font-size: 1.25rem; }
  h2, .site-header { font-size: 1.0625rem; }
}
`;

export function getBaseStyles(config: ServerConfig): string {
  const fontFaces = Object.entries(FONT_WEIGHT_NAMES).map(([weight, name]) => {
    const fontPath = getPagePath(config, `/assets/fonts/PlusJakartaSans_${weight}${name}.ttf`);
    return `@font-face { font-family: 'Plus Jakarta Sans'; font-weight: ${weight}; font-display: swap; src: url(${fontPath}); }`;
  });
  return fontFaces.join('\n') + BASE_STYLES;
}
