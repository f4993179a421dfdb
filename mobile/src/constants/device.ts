import { timeZone } from '@mendshift/contract/core';
import { getCalendars } from 'expo-localization';

/** Undefined on a device that gives a bare offset in place of a zone's name. */
export const deviceZone = timeZone.safeParse(getCalendars()[0].timeZone).data;
