export * from './calendar';
export * from './feed';
export * from './feed-query';
export * from './feed-replies';
export * from './posting';
export * from './reach';
export * from './shift';
