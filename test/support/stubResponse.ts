/** Answers requests whose URL contains `urlPart`, for the responses that the emulators cannot produce. */
export function stubResponse(urlPart: string, status: number, body: object) {
  const realFetch = global.fetch;
  const handleRequest = jest.fn(async (_init?: RequestInit) => ({
    ok: status === 200,
    status,
    json: async () => body,
  }));
  jest
    .spyOn(global, 'fetch')
    .mockImplementation((url, init) =>
      String(url).includes(urlPart) ? handleRequest(init) : realFetch(url, init),
    );
  return handleRequest;
}

export function restoreFetch() {
  if (jest.isMockFunction(global.fetch)) global.fetch.mockRestore();
}

afterEach(restoreFetch);
