import { getCalendars } from 'expo-localization';

export const deviceZone = getCalendars()[0]?.timeZone ?? undefined;
