export * from './sources';
export * from './todayLine';
