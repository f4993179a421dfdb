export * from './calendar';
export * from './posting';
export * from './shift';
