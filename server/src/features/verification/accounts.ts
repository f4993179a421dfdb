import type { Account } from '@mendshift/contract/verification';
import { sql } from 'kysely';
import type { Db } from '#platform/db/connect';
import { notFound } from '#platform/http/refusal';

/** Joins licenses `mine` to those of other people, `theirs`, with the same number in the same state. */
export const twinLicenses = sql`
  licenses mine join licenses theirs
    on (theirs.number_key, theirs.state) = (mine.number_key, mine.state) and theirs.clinician_id <> mine.clinician_id`;

type Row = Omit<Account, 'submittedAt'> & { submittedAt: Date | null };

/** In the order given. Verifiers' own accounts are left out. */
export async function loadAccounts(
  db: Db,
  userIds: string[],
): Promise<Account[]> {
  const { rows } = await sql<Row>`
    select u.id as user_id, u.role, u.email, c.discipline, f.type as facility_type,
      coalesce(c.name, f.name) as name,
      coalesce(c.city, f.city) as city,
      coalesce(c.state, f.state) as state,
      coalesce(c.verification, f.verification, 'draft') as verification,
      coalesce(c.revision, f.revision, 0) as revision,
      coalesce(c.submitted_at, f.submitted_at) as submitted_at,
      case
        when coalesce(c.is_waiting, f.verification = 'pending') is not true then null
        when c.verification <> 'pending' then 'license'
        when latest.verdict is null then 'new'
        when latest.verdict <> 'approved' then 'resubmission'
        when (latest.name, latest.discipline) = (c.name, c.discipline) then 'license'
        else 'change'
      end as request,
      (select true from ${twinLicenses} where mine.clinician_id = u.id limit 1) is true as has_duplicate_license
    from unnest(${userIds}::uuid[]) with ordinality as given (id, position)
    join users u on u.id = given.id and u.role <> 'admin'
    left join clinicians c on c.id = u.id
    left join facilities f on f.owner_id = u.id
    left join lateral (select * from verification_decisions where user_id = u.id order by id desc limit 1) latest on true
    order by given.position`.execute(db);
  return rows.map((row) => ({
    ...row,
    submittedAt: row.submittedAt?.toISOString() ?? null,
  }));
}

export async function loadAccount(db: Db, userId: string): Promise<Account> {
  const [account] = await loadAccounts(db, [userId]);
  if (!account) throw notFound();
  return account;
}
