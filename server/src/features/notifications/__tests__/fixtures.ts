import { randomUUID } from 'node:crypto';
import {
  notificationRoutes,
  type NotificationSettingsChange,
} from '@mendshift/contract/notifications';
import type { ShiftBrief } from '@mendshift/contract/shifts';
import { transact } from '#platform/db/transact';
import type { Person, World } from '#test';
import { chatEvents } from '../catalogue/chat';
import { settingsEvents } from '../catalogue/settings';
import { shiftEvents } from '../catalogue/shifts';
import { notify } from '../notify';
import { retract } from '../retract';

export const brief: ShiftBrief = {
  id: randomUUID(),
  type: 'per_diem',
  disciplines: ['PT'],
  specialty: 'orthopedics',
  start: '2027-02-10T14:00:00.000Z',
  end: '2027-02-10T22:00:00.000Z',
  date: '2027-02-10',
  endDate: '2027-02-10',
  weekdays: [3],
  startTime: '09:00',
  endTime: '17:00',
  timeZone: 'America/New_York',
  zoneLabel: 'EST',
  dayCount: 1,
  hourlyRate: 68,
  salaryMin: null,
  salaryMax: null,
  estimatedTotal: 544,
  facilityName: 'Cedar Bend Rehab',
};

/** A clinician in New York with a phone that takes pushes. */
export async function aReader(
  world: World,
  {
    settings,
    ...account
  }: Parameters<World['signIn']>[1] & {
    settings?: NotificationSettingsChange;
  } = {},
) {
  const person = await world.signIn('clinician', {
    timeZone: 'America/New_York',
    ...account,
  });
  if (settings)
    await person.call(notificationRoutes.updateSettings, { body: settings });
  return person.registerForPush();
}

interface AlertOptions extends Partial<ShiftBrief> {
  urgent?: boolean;
  key?: string;
  description?: string;
}

/** Alerts people to a posting, and returns its id. */
export async function alert(
  world: World,
  people: { id: string }[],
  { urgent, key, description = '', ...terms }: AlertOptions = {},
) {
  const shift = { ...brief, id: randomUUID(), ...terms };
  await transact(world.services, (tx) =>
    notify(tx, urgent ? shiftEvents.urgent : shiftEvents.newShift, {
      to: people.map(({ id }) => id),
      refId: shift.id,
      key,
      data: { shift, town: 'New York, NY', description },
      expiresAt: shift.start,
    }),
  );
  return shift.id;
}

export function fill(world: World, shiftId: string) {
  return transact(world.services, (tx) =>
    retract(tx, {
      refIds: [shiftId],
      events: ['new_shift', 'urgent'],
      because: 'filled',
    }),
  );
}

/** A notice that nothing may hold back or gather. */
export function criticalNotice(world: World, people: { id: string }[]) {
  return transact(world.services, (tx) =>
    notify(tx, settingsEvents.testRequested, {
      to: people.map(({ id }) => id),
      refId: randomUUID(),
      data: {},
    }),
  );
}

export function chatNotice(
  world: World,
  person: Person,
  threadId: string = randomUUID(),
) {
  return transact(world.services, (tx) =>
    notify(tx, chatEvents.messageReceived, {
      to: [person.id],
      refId: threadId,
      data: { threadId, senderName: 'Cedar Bend Rehab' },
    }),
  );
}

/** Many accounts, each with a phone whose token is its email address. */
export async function aCrowd(world: World, size: number) {
  const users = await world.db
    .insertInto('users')
    .values(
      Array.from({ length: size }, (_, index) => ({
        role: 'clinician' as const,
        email: `crowd${index}@example.test`,
        language: 'en' as const,
        timeZone: 'America/New_York',
        createdAt: world.now,
      })),
    )
    .returning(['id', 'email'])
    .execute();
  await world.db
    .insertInto('sessions')
    .values(
      users.map(({ id }) => ({
        id,
        userId: id,
        tokenHash: Buffer.from(id),
        lastUsedAt: world.now,
      })),
    )
    .execute();
  await world.db
    .insertInto('pushTokens')
    .values(
      users.map(({ id, email }) => ({
        token: email,
        sessionId: id,
        userId: id,
        platform: 'ios' as const,
      })),
    )
    .execute();
  return users;
}

export async function inboxOf(person: Person) {
  return (await person.call(notificationRoutes.list, { query: { limit: 100 } }))
    .items;
}

/** What became of a person's newest notification, or of one that many places behind it. */
export async function fateOf(person: Person, behind = 0) {
  const id = (await inboxOf(person))[behind]?.id ?? '';
  const { deliveries } = await person.call(notificationRoutes.explain, {
    params: { id },
  });
  return Object.fromEntries(
    deliveries.map(({ channel, status }) => [channel, status]),
  );
}

/** Takes what has come so far, and counts it. */
export function received(person: Person) {
  return {
    emails: person.takeEmails().length,
    pushes: person.takePushes().length,
  };
}

export const nothing = { emails: 0, pushes: 0 };
export const oneOfEach = { emails: 1, pushes: 1 };
