import type { TodaySource } from './todayLine';

/** Every kind of line, the most pressing first. */
export const TODAY_SOURCES: readonly TodaySource[] = [];
