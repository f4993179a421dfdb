import type { Language } from '@mendshift/contract/core';
import { createFormat } from '@mendshift/contract/format';
import { translator } from '#locales';
import type { AnyEvent } from '../define-event';
import type { Message } from '../message';
import { applicationEvents } from './applications';
import { chatEvents } from './chat';
import { reminderEvents } from './reminders';
import { settingsEvents } from './settings';
import { shiftEvents } from './shifts';
import { timesheetEvents } from './timesheets';
import { verificationEvents } from './verification';

const groups: Record<string, AnyEvent>[] = [
  applicationEvents,
  chatEvents,
  reminderEvents,
  settingsEvents,
  shiftEvents,
  timesheetEvents,
  verificationEvents,
];

export const catalogue = groups.flatMap((group) => Object.values(group));

const byName = new Map(catalogue.map((event) => [event.name, event]));

export function definitionOf(name: string): AnyEvent {
  const definition = byName.get(name);
  if (!definition) throw new Error(`The catalogue has no event ${name}`);
  return definition;
}

/** An event in a reader's words. Email and push have no `viewerZone`, so their times always name a zone. */
export function compose(
  event: { name: string; data: unknown },
  language: Language,
  viewerZone?: string,
): Message {
  return definitionOf(event.name).compose(event.data as never, {
    t: translator(language),
    format: createFormat(language, viewerZone),
  });
}
