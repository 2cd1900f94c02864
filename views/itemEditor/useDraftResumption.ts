export function useDraftResumption(): void {}
