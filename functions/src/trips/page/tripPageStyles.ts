import { LARGE_TEXT_QUERY } from '../../pages/getBaseStyles';

export const TRIP_PAGE_STYLES = `
:root { --sea: #d8ebf6; --land: #f3f7e9; --coast: #b5d2e0; --sea-text: #45596a; --info: #1f5fc4; --info-tint: #e3ecfb; }
@media (prefers-color-scheme: dark) {
  :root { --sea: #152436; --land: #33433d; --coast: #47606a; --sea-text: #a9bccd; --info: #8fb8ff; --info-tint: #1d2a47; }
}
main { align-items: start; }
#feed { scroll-margin-top: 16px; }

.hero {
  position: relative; isolation: isolate; display: flex; flex-direction: column; min-height: 260px;
  border-radius: 24px; overflow: hidden; background: #5b2a66; color: #fff; text-shadow: 0 1px 6px rgb(0 0 0 / 45%);
}
.hero img { position: absolute; z-index: -1; width: 100%; height: 100%; object-fit: cover; object-position: 50% 38%; }
.hero hgroup {
  margin-top: auto; padding: 64px 20px 18px;
  background: linear-gradient(transparent, rgb(18 17 24 / 52%) 76px, rgb(18 17 24 / 82%));
}
.day-number {
  align-self: end; margin: 18px 20px 0; padding: 5px 12px; border-radius: 99px; background: var(--surface);
  color: var(--text); font-size: 0.875rem; font-weight: 700; text-shadow: none;
}

.status { grid-template-columns: auto auto; color: var(--text-secondary); font-size: 0.875rem; }
.status p + p { padding-left: 16px; border-left: 1px solid var(--border); }
.status strong, .map strong { display: block; color: var(--text); font-weight: 800; letter-spacing: -0.015em; }
.status strong { font-size: 1.1875rem; }
.notice { padding: 16px 18px; border-radius: 18px; background: var(--info-tint); font-size: 0.9375rem; }
.notice h2 { margin-bottom: 2px; color: var(--info); font-size: 1.0625rem; }
.notice.overdue { background: var(--warning-tint); }
.notice.overdue h2 { color: var(--warning); }

.map { display: grid; border-radius: 24px; overflow: hidden; background: var(--sea); color: var(--sea-text); font-size: 0.8125rem; line-height: 1.3; }
.map > * { grid-area: 1 / 1; }
.map svg { width: 100%; max-height: 520px; stroke-linecap: round; stroke-linejoin: round; }
.land { fill: var(--land); stroke: var(--coast); stroke-width: 40; }
.cities { fill: var(--sea-text); font-size: 480px; }
.route { fill: none; stroke: var(--primary); stroke-width: 95; }
.pins, .latest-pin { fill: var(--primary); stroke: var(--surface); stroke-width: 75; }
.latest-pin :first-child { stroke: none; opacity: 0.25; }
.statistics { place-self: start; display: grid; gap: 12px; padding: 18px 20px; }
.statistics strong { font-size: 1.5rem; line-height: 1.15; }
.legend { place-self: end; max-width: 48%; margin: 0 14px 26px; padding: 10px 14px; border-radius: 15px; background: var(--surface); color: var(--text-secondary); }
.map small { place-self: end; margin: 7px 18px; font-size: 0.625rem; }
.legend strong { color: var(--primary-text); font-size: 0.9375rem; }

.day h2 { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; margin: 14px 4px 0; }
.day h2 span { flex: none; color: var(--primary-text); font-size: 0.875rem; font-weight: 700; letter-spacing: 0; }
.event { display: grid; grid-template-columns: minmax(0, 1fr); border-radius: 20px; overflow: hidden; background: var(--surface); box-shadow: 0 2px 10px rgb(23 21 31 / 5%); }
.event > div { align-self: center; padding: 16px 18px; }
.event img { display: block; width: 100%; object-fit: cover; background: var(--input); }
.event a:focus-visible { outline-offset: -4px; }
.event h3 { font-size: 1.1875rem; font-weight: 800; line-height: 1.3; letter-spacing: -0.015em; }
.check-off img { aspect-ratio: 2; object-position: 50% 38%; }
.update img { aspect-ratio: auto 4 / 3; max-height: 620px; }
.details { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; margin-bottom: 8px; color: var(--text-secondary); font-size: 0.875rem; }
.badge { padding: 3px 10px; border-radius: 99px; background: var(--info-tint); color: var(--info); font-size: 0.8125rem; font-weight: 700; }
.check-off .badge { background: var(--success-tint); color: var(--success); }
.check-off .badge::before { content: ''; display: inline-block; width: 0.3em; height: 0.6em; margin: 0 0.6em 0.08em 0.15em; border: solid; border-width: 0 0.16em 0.16em 0; transform: rotate(45deg); }
.message { font-size: 1.125rem; white-space: pre-line; }
.location { color: var(--primary-text); font-size: 0.875rem; font-weight: 700; }
.message + .location, .summary { margin-top: 6px; }
.summary { color: var(--text-secondary); font-size: 0.9375rem; }

.trip-start { margin-top: 8px; padding: 24px 20px; border-radius: 20px; background: var(--primary-tint); text-align: center; }
.trip-start:first-child { margin-top: 0; }
.trip-start h2 { margin-bottom: 4px; color: var(--primary-text); }
.disclaimer { padding: 12px 4px 0; color: var(--text-secondary); font-size: 0.875rem; }
.disclaimer h2 { margin-bottom: 2px; color: var(--text); font-size: 0.9375rem; letter-spacing: 0; }

@media (max-width: 24em) {
  .legend, .map small { grid-area: auto; }
  .legend { place-self: stretch; max-width: none; margin-bottom: 0; }
}
${LARGE_TEXT_QUERY} {
  .status { grid-template-columns: auto; }
  .status p + p { padding: 12px 0 0; border-left: 0; border-top: 1px solid var(--border); }
  .statistics { grid-area: auto; }
}
@media (min-width: 560px) {
  .check-off { grid-template-columns: 210px minmax(0, 1fr); }
  .check-off img { height: 100%; aspect-ratio: 6 / 5; }
}
@media (min-width: 960px) {
  body { max-width: 1100px; padding: 0 28px; }
  main { grid-template: auto 1fr / minmax(0, 1fr) 380px; column-gap: 28px; }
  .overview { grid-area: 1 / 2 / 3; }
  .hero { min-height: 420px; font-size: 1.125rem; }
  .hero hgroup { padding: 64px 28px 26px; }
  .hero h1 { font-size: 2.5rem; }
}
@media (min-width: 960px) and (min-height: 760px) {
  .overview { position: sticky; top: 16px; }
}
`;
