import type {
  Application,
  ApplicationStatus,
  ClosedReason,
} from '@mendshift/contract/applications';
import type { RefusalCode } from '@mendshift/contract/core';
import type { StaleReason } from '@mendshift/contract/notifications';
import { sql, type Selectable, type Updateable } from 'kysely';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { retract } from '#features/notifications/retract';
import type { Db } from '#platform/db/connect';
import type { Applications } from '#platform/db/schema';
import { transact, type Tx } from '#platform/db/transact';
import { conflict, notFound } from '#platform/http/refusal';
import type { Caller, Services } from '#platform/services';
import { holdApplication, type Held, type LockedApplication } from './locks';
import { dropOvertaken } from './overtaken';
import { canTake, type Step } from './rules';
import { isPartyTo, reasonFor } from './visibility';

interface Closing {
  status: ApplicationStatus;
  /** What its earlier notices then say. */
  stale: StaleReason;
  /** The answer to someone who acts on it afterward. */
  refusal?: RefusalCode;
}

const closings: Record<ClosedReason, Closing> = {
  withdrew: { status: 'withdrawn', stale: 'settled' },
  booked_elsewhere: { status: 'withdrawn', stale: 'settled' },
  license_expired: { status: 'withdrawn', stale: 'cancelled' },
  account_revoked: { status: 'withdrawn', stale: 'cancelled' },
  account_deleted: { status: 'withdrawn', stale: 'cancelled' },
  declined: { status: 'declined', stale: 'settled' },
  offer_expired: {
    status: 'declined',
    stale: 'expired',
    refusal: 'offer_expired',
  },
  not_selected: { status: 'rejected', stale: 'cancelled' },
  position_filled: {
    status: 'rejected',
    stale: 'filled',
    refusal: 'position_filled',
  },
  shift_started: {
    status: 'rejected',
    stale: 'expired',
    refusal: 'day_started',
  },
  shift_cancelled: {
    status: 'cancelled',
    stale: 'cancelled',
    refusal: 'posting_cancelled',
  },
  called_out: { status: 'cancelled', stale: 'cancelled' },
  released: { status: 'cancelled', stale: 'cancelled' },
};

/** Adds the present standing of some applications to their history. */
export async function recordSteps(tx: Tx, ids: string[]): Promise<void> {
  await sql`
    insert into application_steps (application_id, status, closed_reason, taken_at)
    select id, status, closed_reason, ${tx.now} from applications where id = any(${ids})`.execute(
    tx,
  );
}

export async function moveApplications(
  tx: Tx,
  ids: string[],
  change: Updateable<Applications> & { status: ApplicationStatus },
): Promise<void> {
  await tx
    .updateTable('applications')
    .set({ offerExpiresAt: null, updatedAt: tx.now, ...change })
    .where('id', 'in', ids)
    .execute();
  await recordSteps(tx, ids);
}

/** Ends applications that are all open or all accepted, and retracts what was said of them. It tells nobody. */
export async function closeApplications(
  tx: Tx,
  applications: LockedApplication[],
  closedReason: ClosedReason,
  closingNote: string | null = null,
): Promise<void> {
  const [first] = applications;
  if (!first) return;
  const ids = applications.map(({ id }) => id);
  const { status, stale } = closings[closedReason];
  await moveApplications(tx, ids, {
    status: first.status === 'accepted' ? 'cancelled' : status,
    closedReason,
    closingNote,
  });
  const {
    shortlisted,
    offerMade,
    termsChanged,
    bookingConfirmed,
    bookingChanged,
  } = applicationEvents;
  await retract(tx, {
    refIds: ids,
    events: [
      'reminder',
      shortlisted,
      offerMade,
      termsChanged,
      bookingConfirmed,
      bookingChanged,
    ],
    because: stale,
  });
  await dropOvertaken(tx, ids, 'closing');
}

export function toApplication(row: Selectable<Applications>): Application {
  return {
    ...row,
    offerExpiresAt: row.offerExpiresAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function loadApplication(
  db: Db,
  id: string,
  caller: Caller,
): Promise<Application> {
  const { reason, ...row } = await db
    .selectFrom('applications')
    .selectAll()
    .select(reasonFor(caller).as('reason'))
    .where('id', '=', id)
    .where(isPartyTo('applications', caller))
    .executeTakeFirstOrThrow(notFound);
  return toApplication({ ...row, closedReason: reason });
}

function refusalFor({ closedReason }: LockedApplication): RefusalCode {
  if (!closedReason) return 'application_moved_on';
  return closings[closedReason].refusal ?? 'application_closed';
}

type StepHandler<Body> = (
  call: { params: { id: string }; body: Body; caller: Caller },
  services: Services,
) => Promise<Application>;

/** The handler of one step on the caller's application. Where its `outcome` already holds, it changes nothing. */
export function stepHandler<Body = unknown>(
  step: Step,
  outcome: ApplicationStatus | ClosedReason,
  take: (tx: Tx, held: Held, body: Body) => Promise<void>,
): StepHandler<Body> {
  return ({ params, body, caller }, services) =>
    transact(services, async (tx) => {
      const held = await holdApplication(tx, params.id, caller);
      const { status, closedReason } = held.application;
      if ((closedReason ?? status) !== outcome) {
        if (!canTake(step, status))
          throw conflict(refusalFor(held.application));
        await take(tx, held, body);
      }
      return loadApplication(tx, params.id, caller);
    });
}
