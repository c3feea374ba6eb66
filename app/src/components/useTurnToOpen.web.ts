export const useTurnToOpen = (): boolean => true;
