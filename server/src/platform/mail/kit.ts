export * from './layout';
export * from './parts';
export { colors, type Tint } from './theme';
