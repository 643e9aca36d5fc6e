// SCAFFOLD
export async function startMediaServer(host: string, port: number): Promise<{ close(): Promise<void> }> {
  return { close: async () => {} };
}
