import { sql, type Expression, type RawBuilder } from 'kysely';

type Value = string | Expression<unknown>;

/** Whether she holds a verified license for a state that is good through a date. */
export function licenseCovers(
  clinicianId: Value,
  state: Value,
  lastDate: Value,
  exceptLicenseId?: Value,
): RawBuilder<boolean> {
  return sql`exists (
    select from licenses cover
    where cover.clinician_id = ${clinicianId} and cover.state = ${state}
      and cover.status = 'verified' and cover.expiry >= ${lastDate}
      ${exceptLicenseId ? sql`and cover.id <> ${exceptLicenseId}` : sql``}
  )`;
}
