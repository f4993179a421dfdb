import type { Applicant, VisibleStanding } from '@mendshift/contract/schedule';
import { sql, type RawBuilder } from 'kysely';
import { reasonForFacility } from '#features/applications/visibility';
import { licenseCovers } from '#features/clinicians/license-covers';
import type { Db } from '#platform/db/connect';

export interface ApplicantRow
  extends
    VisibleStanding,
    Pick<Applicant, 'id' | 'clinician' | 'licensed' | 'note' | 'changeUnseen'> {
  shiftId: string;
  startsAt: Date;
  createdAt: Date;
  offerExpiresAt: Date | null;
}

export const applicantOrder = sql`s.starts_at, s.id, a.closed_reason is not null, a.created_at, a.id`;

/** A facility's `applications as a` that meet a condition, in `applicantOrder`. */
export async function findApplicants(
  db: Db,
  facilityId: string | null,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<ApplicantRow[]> {
  const { rows } = await sql<ApplicantRow>`
    select a.id, a.shift_id, a.status, ${reasonForFacility} as closed_reason, a.note, a.offer_expires_at, a.created_at, s.starts_at,
      (select json_build_object(
        'id', c.id, 'name', c.name, 'discipline', c.discipline, 'specialties', c.specialties, 'yearsExp', c.years_exp,
        'phone', case when a.status = 'accepted' then c.phone end
      ) from clinicians as c where c.id = a.clinician_id) as clinician,
      ${licenseCovers(sql`a.clinician_id`, sql`f.state`, sql`s.last_date`)} as licensed,
      exists (
        select from events as e join notifications as n on n.event_id = e.id
        where e.ref_id = a.id and e.data ? 'affectsFrom' and n.user_id = a.clinician_id and n.read_at is null
      ) as change_unseen
    from applications as a
    join shifts as s on s.id = a.shift_id
    join facilities as f on f.id = a.facility_id
    where a.facility_id = ${facilityId} and ${condition}
    order by ${applicantOrder}
    limit ${limit}`.execute(db);
  return rows;
}
