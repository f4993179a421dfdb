import type { Db } from '#platform/db/connect';

export async function isVerified(db: Db, facilityId: string): Promise<boolean> {
  const { verification } = await db
    .selectFrom('facilities')
    .select('verification')
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  return verification === 'verified';
}
