// SCAFFOLD
export function useShareListGpx(): () => void {
  return () => {};
}
