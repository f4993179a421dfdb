export {
  radius,
  space,
  touchTarget,
  useIsNarrow,
  useIsWide,
  type Space,
} from './metrics';
export { brand, type Tone } from './palettes';
export { fontFiles, fonts, typeScale } from './typography';
export { makeStyles, useInk, useTheme, type Ink } from './useTheme';
