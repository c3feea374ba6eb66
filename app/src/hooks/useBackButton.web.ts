export function useBackButton(): void {}
