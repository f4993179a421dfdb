import {
  applicationRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test, type Person } from '#test';
import { on } from '#test/scenarios/bookings';
import { aClinician } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import { cast } from './support';

const brokenRules = sql<{ rule: string }>`
  select 'filled is the number accepted' as rule from shifts s
  where filled <> (select count(*) from applications where shift_id = s.id and status = 'accepted')
  union all
  select 'a posting is filled when its places are' from shifts
  where status <> 'cancelled' and (status = 'filled') <> (filled = headcount)
  union all
  select 'only an open posting has open applications' from applications a join shifts s on s.id = a.shift_id
  where a.closed_reason is null and a.status <> 'accepted' and s.status <> 'open'
  union all
  select 'an accepted application holds exactly the working days' from applications a join shifts s on s.id = a.shift_id
  where (select range_agg(tstzrange(starts_at, ends_at)) from bookings where application_id = a.id and status = 'booked')
    is distinct from case when a.status = 'accepted' then s.work_spans end
  union all
  select 'the history ends at the present status' from applications a
  where status <> (select status from application_steps where application_id = a.id order by id desc limit 1)`;

test('any mix of simultaneous actions leaves postings, applications and bookings in agreement', async ({
  world,
}) => {
  const { cedar, dana, maya } = await cast(world);
  const clinicians = [
    dana,
    maya,
    await aClinician(world),
    await aClinician(world),
  ];
  const shifts = [
    await postShift(cedar, {
      ...contract,
      date: '2027-02-09',
      endDate: '2027-02-11',
      headcount: 2,
    }),
    ...(await Promise.all(
      ['09', '10', '10', '11', '12'].map((day) =>
        postShift(cedar, { date: `2027-02-${day}` }),
      ),
    )),
  ];
  const { apply, offer, accept, withdraw, reject, callOut, release } =
    applicationRoutes;
  const statuses = new Set<number>();
  const attempt = async (
    person: Person,
    ...call: Parameters<Person['attempt']>
  ) => statuses.add((await person.attempt(...call)).status);

  const move = fc.record({
    clinician: fc.constantFrom(...clinicians),
    shift: fc.constantFrom(...shifts),
    routes: fc.constantFrom(
      [offer, accept],
      [offer, accept],
      [offer, accept],
      [offer],
      [withdraw],
      [reject],
      [callOut],
      [release],
    ),
    edit: fc.constantFrom(
      {},
      { headcount: 1 },
      { headcount: 3 },
      { date: '2027-02-10' },
      { startTime: '18:00', endTime: '10:00' },
      { startTime: '06:00', endTime: '08:00' },
    ),
  });
  const rounds = fc.sample(fc.array(move, { minLength: 6, maxLength: 6 }), {
    seed: 2027,
    numRuns: 8,
  });

  for (const [index, round] of rounds.entries()) {
    const cancelled = index === rounds.length - 1 ? shifts.slice(0, 3) : [];
    await Promise.all([
      ...round.map(async ({ clinician, shift, routes, edit }) => {
        await attempt(clinician, apply, on(shift));
        const application = await world.db
          .selectFrom('applications')
          .select('id')
          .where('shiftId', '=', shift.id)
          .where('clinicianId', '=', clinician.id)
          .executeTakeFirst();
        if (!application) return;
        for (const route of routes)
          await attempt(
            route.access[0] === 'facility' ? cedar : clinician,
            route,
            on(application),
          );
        await attempt(cedar, postingChangeRoutes.editShift, {
          ...on(shift),
          body: edit,
        });
      }),
      ...cancelled.map((shift) =>
        attempt(cedar, postingChangeRoutes.cancelShift, on(shift)),
      ),
    ]);
    expect((await brokenRules.execute(world.db)).rows).toEqual([]);
  }

  expect([...statuses].sort()).toEqual([200, 409]);
  expect(
    (
      await world.db
        .selectFrom('bookings')
        .select('applicationId')
        .distinct()
        .execute()
    ).length,
  ).toBeGreaterThan(1);
});
