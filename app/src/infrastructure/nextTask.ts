import { pause } from './pause';

export const nextTask = (): Promise<void> => pause(0);
