// SCAFFOLD
export function useExportData(): () => void {
  return () => {};
}
