export function createDevMediaBucket(baseUrl: string): any {
  return {};
}
