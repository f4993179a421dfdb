import type {
  applicationRoutes,
  bookingRoutes,
} from '@mendshift/contract/applications';
import type { RouteRequest } from '@mendshift/contract/core';
import { sql } from 'kysely';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import type {
  Cover,
  Loss,
} from '#features/notifications/catalogue/applications/facts';
import { markOpened } from '#features/notifications/mark-opened';
import { transact, type Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { holdDay, type Held } from '../locks';
import { loadBooking } from '../my-shifts/bookings';
import { tellClinician, tellFacility } from '../notices';
import { settlePlaces } from '../places';
import { whyNotAhead } from '../rules';
import { stepHandler } from '../steps';
import { cancelDays, keptDays } from './days';
import { describeLoss, endBooking, standDown } from './end-booking';

type ReasonBody = RouteRequest<typeof applicationRoutes.callOut>['body'];

/** How the place that she leaves for good can be filled again. */
export function coverFor({ shift }: Held, now: Date): Cover {
  return new Date(shift.start) > now ? 'reopened' : 'repost_rest';
}

async function announceCallOut(
  tx: Tx,
  held: Held,
  loss: Loss | undefined,
  cover: Cover,
): Promise<void> {
  if (!loss) throw conflict('no_days_ahead');
  const { id, clinicianId } = held.application;
  await markOpened(tx, clinicianId, [id], tx.now);
  await tellFacility(tx, applicationEvents.calledOut, held, {
    lost: loss.lost,
    note: loss.note,
    cover,
  });
  await tellClinician(tx, applicationEvents.callOutSent, held, loss);
}

async function giveUpPlace(
  tx: Tx,
  held: Held,
  body: ReasonBody,
): Promise<void> {
  await announceCallOut(
    tx,
    held,
    await endBooking(tx, held, 'called_out', body?.reason || null),
    coverFor(held, tx.now),
  );
  await settlePlaces(tx, held.shift);
}

export const callOut = stepHandler('cancel', 'called_out', giveUpPlace);

export const callOutDay: Handler<typeof bookingRoutes.callOutDay> = (
  { params, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const { day, ...held } = await holdDay(tx, params.id, caller);
    if (day.closedReason === 'called_out')
      return loadBooking(tx, day.id, caller.id, tx.now);
    const blocked = whyNotAhead(day, tx.now);
    if (blocked) throw conflict(blocked);

    if ((await keptDays(tx, day.applicationId)).length === 1) {
      await giveUpPlace(tx, held, body);
    } else {
      const dropped = await cancelDays(tx, sql`b.id = ${day.id}`, 'called_out');
      await announceCallOut(
        tx,
        held,
        await describeLoss(tx, held, dropped, body?.reason || null),
        'repost_day',
      );
    }
    return loadBooking(tx, day.id, caller.id, tx.now);
  });

export const release = stepHandler(
  'cancel',
  'released',
  async (tx, held, body: ReasonBody) => {
    if (!(await standDown(tx, held, 'released', body?.reason || null)))
      throw conflict('no_days_ahead');
    await settlePlaces(tx, held.shift);
  },
);
