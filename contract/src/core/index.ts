export * from './fields';
export * from './money';
export * from './paging';
export * from './problems';
export * from './route';
export * from './screens';
export * from './vocabulary';
