export * from './application';
export * from './booking';
export * from './my-shifts';
export * from './posting-changes';
export * from './statuses';
