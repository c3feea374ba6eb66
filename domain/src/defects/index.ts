export * from './defect';
export * from './steps';
