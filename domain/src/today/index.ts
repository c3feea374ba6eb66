export * from './daysToSign';
export * from './lostChanges';
export * from './openDefects';
export * from './openRfis';
export * from './readToday';
export * from './sources';
export * from './todayLine';
export * from './lotWork';
