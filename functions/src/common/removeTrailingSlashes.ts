export function removeTrailingSlashes(url: string): string {
  return url.replace(/\/+$/, '');
}
