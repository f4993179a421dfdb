import { addressLine } from '@mendshift/contract/places';
import type {
  Decision,
  Submission,
  verificationRoutes,
} from '@mendshift/contract/verification';
import { lockClinician } from '#features/clinicians/lock-clinician';
import { verificationEvents } from '#features/notifications/catalogue/verification';
import { retract } from '#features/notifications/retract';
import { transact, type Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { loadSubmission } from './load-submission';
import {
  setClinicianStanding,
  setFacilityStanding,
  type Standing,
} from './standing';
import { tellVerifiers } from './tell-verifiers';

/** Does what a verdict means, and returns where it leaves the account. */
type CarryOut = (
  tx: Tx,
  submission: Submission,
  reason: string,
) => Promise<Standing>;

const { submissionApproved, submissionRejected, verificationRevoked } =
  verificationEvents;

async function lockSubmission(tx: Tx, userId: string): Promise<Submission> {
  await tx
    .selectFrom('facilities')
    .select('id')
    .where('ownerId', '=', userId)
    .forNoKeyUpdate()
    .execute();
  await lockClinician(tx, userId);
  return loadSubmission(tx, userId, tx.now);
}

/** What every decision shares: it is about the revision that the verifier saw, and it is recorded. */
export function decide(
  verdict: Decision['verdict'],
  carryOut: CarryOut,
): Handler<typeof verificationRoutes.approve> {
  return (
    { params: { userId }, body: { revision, reason = '' }, caller },
    services,
  ) =>
    transact(services, async (tx) => {
      const submission = await lockSubmission(tx, userId);
      const { name, discipline, facility, request } = submission;
      const isRevoking = verdict === 'revoked';
      if (!name || !(isRevoking ? submission.canRevoke : request))
        throw conflict(isRevoking ? 'nothing_to_revoke' : 'already_decided');
      if (submission.revision !== revision)
        throw conflict('submission_changed');

      await retract(tx, {
        refIds: [userId],
        events: [submissionApproved, submissionRejected, verificationRevoked],
        because: 'settled',
      });
      const setStanding = facility ? setFacilityStanding : setClinicianStanding;
      await setStanding(tx, userId, await carryOut(tx, submission, reason));
      await tx
        .insertInto('verificationDecisions')
        .values({
          userId,
          adminId: caller.id,
          verdict,
          reason: reason || null,
          name,
          discipline,
          address: facility && addressLine(facility.address),
          decidedAt: tx.now,
        })
        .execute();
      await tellVerifiers(tx, userId, { wasWaiting: request !== null });
      return loadSubmission(tx, userId, tx.now);
    });
}
