import type { Thread } from '@mendshift/contract/chat';
import type { RefusalCode } from '@mendshift/contract/core';
import { briefOf } from '@mendshift/contract/shifts';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { loadShifts } from '#features/shifts/load-shifts';
import type { Db } from '#platform/db/connect';
import type { DB } from '#platform/db/schema';
import { notFound } from '#platform/http/refusal';
import { otherSide, type Party, type Side } from './sides';

interface Account {
  /** Null once deleted. */
  userId: string | null;
  name: string;
  isRevoked: boolean;
}

type Row = Selectable<DB['threads']> &
  Record<Side, Account> &
  Pick<Thread, 'lastMessage' | 'applicationId'>;

/** Until approved again. Its status can't say so, since resubmitting changes that. */
function isRevoked(userId: string): RawBuilder<boolean> {
  return sql`(
    select verdict = 'revoked' from verification_decisions
    where user_id = ${sql.raw(userId)} and verdict <> 'rejected' order by id desc limit 1
  ) is true`;
}

/** In the order given, less any that this party is no side of. */
export async function loadThreads(
  db: Db,
  { side, id }: Party,
  threadIds: string[],
): Promise<Thread[]> {
  const { rows } = await sql<Row>`
    select t.*,
      json_build_object('userId', case when c.deleted_at is null then c.id end,
        'name', c.name, 'isRevoked', ${isRevoked('c.id')}) as clinician,
      json_build_object('userId', f.owner_id, 'name', f.name, 'isRevoked', ${isRevoked('f.owner_id')}) as facility,
      (select json_build_object('senderId', sender_id, 'body', body)
        from messages where thread_id = t.id and number = t.last_number) as last_message,
      (select id from applications where shift_id = t.shift_id and clinician_id = t.clinician_id) as application_id
    from unnest(${threadIds}::uuid[]) with ordinality as given (id, position)
    join threads t on t.id = given.id
    join clinicians c on c.id = t.clinician_id
    join facilities f on f.id = t.facility_id
    where ${sql.ref(`t.${side}Id`)} = ${id}
    order by given.position`.execute(db);
  const shifts = await loadShifts(
    db,
    rows.flatMap(({ shiftId }) => shiftId ?? []),
  );

  return rows.map((row) => {
    const shift = row.shiftId ? shifts.get(row.shiftId) : undefined;
    return { ...present(row, side), shift: shift ? briefOf(shift) : null };
  });
}

export async function loadThread(
  db: Db,
  party: Party,
  threadId: string,
): Promise<Thread> {
  const [thread] = await loadThreads(db, party, [threadId]);
  if (!thread) throw notFound();
  return thread;
}

function present(row: Row, side: Side): Omit<Thread, 'shift'> {
  const {
    id,
    facilityId,
    clinicianId,
    shiftId,
    lastMessage,
    applicationId,
    facility,
  } = row;
  const other = otherSide(side);
  return {
    ...{ id, facilityId, clinicianId, shiftId, lastMessage, applicationId },
    lastMessageAt: row.lastMessageAt.toISOString(),
    unread: {
      [clinicianId]: row.clinicianUnread,
      ...(facility.userId && { [facility.userId]: row.facilityUnread }),
    },
    name: row[other].name,
    seenThrough: row[`${other}Read`],
    blocked: whyNotSend(row[side], row[other]),
  };
}

function whyNotSend(sender: Account, recipient: Account): RefusalCode | null {
  if (!recipient.userId) return 'chat_account_gone';
  return sender.isRevoked ? 'chat_needs_verification' : null;
}
