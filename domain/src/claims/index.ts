export * from './contract';
export * from './deadlines';
export * from './delayEvent';
export * from './evidence';
export * from './fallingDue';
export * from './letter';
export * from './workingTime';
