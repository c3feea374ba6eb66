export * from './delivery';
export * from './diaryDay';
export * from './entries';
