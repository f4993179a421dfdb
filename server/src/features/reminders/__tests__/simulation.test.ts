import {
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { authRoutes } from '@mendshift/contract/auth';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { addDays } from '@mendshift/contract/shifts';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test, type Person, type World } from '#test';
import { book, daysOf } from '#test/scenarios/bookings';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';
import { inNewYork, ReminderModel } from './reminder-model';

const hour = 3_600_000;
const hours = [
  { startTime: '03:30', endTime: '09:00' },
  { startTime: '07:00', endTime: '15:00' },
  { startTime: '13:15', endTime: '21:00' },
];

function drawsFrom(seed: number) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  return <T>(options: readonly T[]) => options[numbers.pop() % options.length];
}

/** What people do, each to the server and to the model alike. */
function actionsOf(
  world: World,
  facility: Person,
  clinicians: Person[],
  model: ReminderModel,
  pick: ReturnType<typeof drawsFrom>,
) {
  const now = () => world.now.getTime();
  const ahead = () => model.days.filter(({ start }) => start > now());

  async function accept() {
    const clinician = pick(clinicians);
    const held = model.days
      .filter(({ clinicianId }) => clinicianId === clinician.id)
      .map(({ date }) => date);
    const date = addDays(
      [world.now.toISOString().slice(0, 10), ...held].sort().at(-1),
      pick([1, 1, 2]),
    );
    if (Date.parse(date) > now() + 120 * hour) return;
    const times = pick(hours);
    const days = pick([
      {},
      {},
      {
        type: 'short_term',
        endDate: addDays(date, 4),
        weekdays: [0, 1, 2, 4, 6],
      },
    ]);
    const shift = await postShift(facility, { date, ...times, ...days });
    for (const day of await daysOf(
      clinician,
      await book(facility, clinician, shift),
    )) {
      model.days.push({
        id: day.id,
        shiftId: shift.id,
        clinicianId: clinician.id,
        date: day.date,
        start: inNewYork(day.date, times.startTime),
        fixedAt: now(),
      });
    }
  }

  async function move() {
    const [chosen, times] = [pick(ahead()), pick(hours)];
    const days = ahead().filter(({ shiftId }) => shiftId === chosen?.shiftId);
    const starts = days.map(({ date }) => inNewYork(date, times.startTime));
    if (!chosen || starts[0] === days[0].start) return;
    const { status } = await facility.attempt(postingChangeRoutes.editShift, {
      params: { id: chosen.shiftId },
      body: times,
    });
    // A move into the past is refused.
    expect([200, 400]).toContain(status);
    if (status === 200)
      days.forEach((day, index) =>
        Object.assign(day, { start: starts[index], fixedAt: now() }),
      );
  }

  async function callOut() {
    const day = pick(ahead());
    await clinicians
      .find(({ id }) => id === day?.clinicianId)
      ?.call(bookingRoutes.callOutDay, { params: { id: day.id } });
    model.days = model.days.filter((other) => other !== day);
  }

  async function cancel() {
    const shiftId = pick(ahead())?.shiftId;
    if (shiftId)
      await facility.call(postingChangeRoutes.cancelShift, {
        params: { id: shiftId },
      });
    model.days = model.days.filter(
      (day) => day.shiftId !== shiftId || day.start <= now(),
    );
  }

  async function chooseLead() {
    const [clinician, minutes] = [
      pick(clinicians),
      pick([30, 119, 121, 600, 2880]),
    ];
    if (model.ownLeads.get(clinician.id)?.minutes === minutes) return;
    await clinician.call(notificationRoutes.updateSettings, {
      body: { reminderLeadMinutes: minutes },
    });
    model.ownLeads.set(clinician.id, { minutes, chosenAt: now() });
  }

  return [
    accept,
    accept,
    accept,
    accept,
    accept,
    move,
    move,
    callOut,
    cancel,
    chooseLead,
  ];
}

test.for([
  { seed: 1, from: '2027-02-28T15:00Z' },
  { seed: 2, from: '2027-10-24T15:00Z' },
])(
  'a month from $from: no reminder is missing, doubled, early or stale',
  { timeout: 300_000 },
  async ({ seed, from }, { world }) => {
    world.now = new Date(from);
    const [facility, ...clinicians] = await Promise.all([
      aFacility(world),
      aClinician(world),
      aClinician(world),
    ]);
    for (const person of [facility, ...clinicians])
      await person.call(authRoutes.updateMe, { body: { emailOn: false } });
    for (const clinician of clinicians) await clinician.registerForPush();
    const second = await world.startServer();
    const [model, pick] = [new ReminderModel(), drawsFrom(seed)];
    const actions = actionsOf(world, facility, clinicians, model, pick);
    let total = 0;

    for (
      let last = world.now.getTime();
      last < Date.parse(from) + 29 * 24 * hour;
      last = world.now.getTime()
    ) {
      await pick(actions)();
      // On the dot, a second early, some hours on, or after an outage.
      const next = Math.min(model.nextTimeAfter(last), last + 20 * hour);
      world.now = new Date(
        Math.max(
          last + 1000,
          pick([
            next,
            next,
            next,
            next - 1000,
            last + 3 * hour,
            last + pick([9, 27]) * hour,
          ]),
        ),
      );
      await Promise.all([world.tick(), second.tick()]);

      const due = model.dueBetween(last, world.now.getTime());
      const written = await world.db
        .selectFrom('events')
        .innerJoin('notifications', 'eventId', 'events.id')
        .select(['userId', 'refId', 'data'])
        .where('name', '=', 'shift_reminder')
        .where('events.createdAt', '=', world.now)
        .execute();
      const pushes = clinicians
        .flatMap((clinician) => clinician.takePushes())
        .filter(({ title }) => title.startsWith('Your shift is'));
      const at = `at ${world.now.toISOString()}`;
      expect(
        written
          .map(({ userId, refId, data }) => [
            userId,
            refId,
            Date.parse(data.start),
          ])
          .sort(),
        at,
      ).toEqual(
        due
          .map(({ clinicianId, id, start }) => [clinicianId, id, start])
          .sort(),
      );
      expect(pushes.map(({ data }) => data.link).sort(), at).toEqual(
        due.map(({ id }) => `/bookings/${id}`).sort(),
      );
      total += due.length;
    }
    expect(total).toBeGreaterThan(30);
  },
);
