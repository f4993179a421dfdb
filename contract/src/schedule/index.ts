export * from './applicants';
export * from './entries';
