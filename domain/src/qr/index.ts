export * from './qrShape';
