import type { ServerConfig } from '../common/FunctionContext';

/** Returns the same-origin address of `path`, such as "/terms". `pagesBaseUrl` can have a path of its own. */
export function getPagePath({ pagesBaseUrl }: ServerConfig, path: string): string {
  return new URL(pagesBaseUrl + path).pathname;
}
