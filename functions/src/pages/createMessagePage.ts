import type { ServerConfig } from '../common/FunctionContext';
import { getPagePath } from './getPagePath';
import { html, type Html } from './html';
import type { Page } from './sendPage';

interface MessagePageOptions extends Omit<Page, 'body'> {
  message: string;
  illustrationId?: string;
  /** Follows the message. */
  content?: Html;
}

/** Returns a page that starts with an illustration, a heading and one paragraph. */
export function createMessagePage(
  config: ServerConfig,
  { message, illustrationId = 'milford-sound', content, ...page }: MessagePageOptions,
): Page {
  const illustrationPath = getPagePath(config, `/assets/illustrations/${illustrationId}.webp`);
  return {
    ...page,
    body: html`<img class="banner" src="${illustrationPath}" alt="" />
      <h1>${page.title}</h1>
      <p class="secondary">${message}</p>
      ${content}`,
  };
}
