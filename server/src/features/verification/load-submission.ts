import { addressLine } from '@mendshift/contract/places';
import type { Submission } from '@mendshift/contract/verification';
import { sql } from 'kysely';
import { loadProfile } from '#features/clinicians/load-profile';
import { loadFacility } from '#features/facilities/load-facility';
import type { Db } from '#platform/db/connect';
import { loadAccount, twinLicenses } from './accounts';

type Change = Submission['changes'][number];
type Identity = Record<Change['field'], string | null>;

function changesBetween(
  approved: Identity | undefined,
  current: Identity,
): Change[] {
  return (['name', 'discipline', 'address'] as const).flatMap((field) => {
    const before = approved?.[field];
    const after = current[field];
    return before && after && before !== after ? { field, before, after } : [];
  });
}

async function findDuplicates(
  db: Db,
  userId: string,
): Promise<Submission['duplicates']> {
  const { rows } = await sql<Submission['duplicates'][number]>`
    select distinct mine.id as license_id, other.id as user_id, other.name
    from ${twinLicenses} join clinicians other on other.id = theirs.clinician_id
    where mine.clinician_id = ${userId}
    order by other.name`.execute(db);
  return rows;
}

export async function loadSubmission(
  db: Db,
  userId: string,
  now: Date,
): Promise<Submission> {
  // The revision is read first, so an edit that lands during the other reads makes it stale, never the reverse.
  const account = await loadAccount(db, userId);
  const profile = account.discipline && (await loadProfile(db, userId, now));
  const facility =
    account.facilityType && (await loadFacility(db, userId, now));
  const decisions = await db
    .selectFrom('verificationDecisions as d')
    .leftJoin('users as verifier', 'verifier.id', 'd.adminId')
    .selectAll('d')
    .select('verifier.email as decidedBy')
    .where('d.userId', '=', userId)
    .orderBy('d.id', 'desc')
    .execute();

  return {
    ...account,
    profile,
    facility,
    canRevoke:
      account.verification === 'verified' ||
      decisions.find(({ verdict }) => verdict !== 'rejected')?.verdict ===
        'approved',
    changes: changesBetween(
      decisions.find(({ verdict }) => verdict === 'approved'),
      { ...account, address: facility && addressLine(facility.address) },
    ),
    duplicates: account.hasDuplicateLicense
      ? await findDuplicates(db, userId)
      : [],
    decisions: decisions.map(
      ({ id, verdict, reason, decidedBy, decidedAt }) => ({
        id,
        verdict,
        reason,
        decidedBy,
        decidedAt: decidedAt.toISOString(),
      }),
    ),
  };
}
