export * from './labourDay';
export * from './labourTable';
export * from './namesInUse';
export * from './spelling';
export * from './worthALook';
