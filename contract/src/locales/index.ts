import { en } from './en';
import { es } from './es';

/** The words that both the app and the server use. Each merges them into its own locale. */
export const sharedTexts = { en, es };
export type SharedTexts = typeof en;
