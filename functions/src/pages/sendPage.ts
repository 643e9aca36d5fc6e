import type { Response } from 'express';
import { createHash } from 'node:crypto';
import type { ServerConfig } from '../common/FunctionContext';
import { getBaseStyles } from './getBaseStyles';
import { getPagePath } from './getPagePath';
import { html, type Html } from './html';

export interface Page {
  title: string;
  /** The content of the `main` element. */
  body: Html;
  statusCode?: number;
  /** Additional elements for `head`, such as Open Graph tags. */
  head?: Html;
  /** Constant CSS. It is not escaped. The content security policy refuses `style` attributes. */
  styles?: string;
  /** The origins other than the page's own from which images may load. */
  imageOrigins?: string[];
}

function getHashSource(inlineCode: string): string {
  return `'sha256-${createHash('sha256').update(inlineCode).digest('base64')}'`;
}

function getContentSecurityPolicy({ imageOrigins = [] }: Page, styles: string): string {
  return [
    "default-src 'none'",
    `style-src ${getHashSource(styles)}`,
    ["img-src 'self'", ...imageOrigins].join(' '),
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function renderStyles(styles: string): Html {
  return { markup: `<style>${styles}</style>` };
}

function renderLayout(config: ServerConfig, page: Page, styles: string): Html {
  const iconPath = getPagePath(config, '/assets/brand/icon.png');
  return html`<!doctype html>
    <html lang="en-NZ">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Fantail</title>
        <link rel="icon" href="${iconPath}" />
        ${page.head} ${renderStyles(styles)}
      </head>
      <body>
        <header class="site-header"><img src="${iconPath}" alt="" width="36" height="36" />Fantail</header>
        <main>${page.body}</main>
        <footer class="site-footer">
          <a href="${getPagePath(config, '/terms')}">Terms</a>
          <a href="${getPagePath(config, '/privacy')}">Privacy</a>
          <a href="${getPagePath(config, '/delete-account')}">Delete account</a>
          <a href="mailto:${config.contactEmail}">Contact</a>
        </footer>
      </body>
    </html>`;
}

/** Sends `page` in the shared layout. An address can hold a secret, so no page is cached, indexed or a referrer. */
export function sendPage(response: Response, config: ServerConfig, page: Page): void {
  const styles = getBaseStyles(config) + (page.styles ?? '');
  response
    .status(page.statusCode ?? 200)
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': getContentSecurityPolicy(page, styles),
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex, nofollow',
    })
    .send(renderLayout(config, page, styles).markup);
}
