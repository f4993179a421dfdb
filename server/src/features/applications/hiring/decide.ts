import { applicationEvents } from '#features/notifications/catalogue/applications';
import { isListed } from '#features/shifts/is-listed';
import { conflict } from '#platform/http/refusal';
import { announceChange } from '#platform/realtime/changes';
import { localMoment } from '#platform/zones';
import { tellClinician } from '../notices';
import { turnDown } from '../places';
import { isFirstToAccept, offerExpiry } from '../rules';
import { moveApplications, stepHandler } from '../steps';

export const shortlist = stepHandler(
  'shortlist',
  'shortlisted',
  async (tx, held) => {
    if (!isListed(held.shift, tx.now)) throw conflict('shift_closed');
    await moveApplications(tx, [held.application.id], {
      status: 'shortlisted',
    });
    await tellClinician(
      tx,
      applicationEvents.shortlisted,
      held,
      {},
      held.shift.start,
    );
  },
);

export const offer = stepHandler('offer', 'offered', async (tx, held) => {
  const { shift, application } = held;
  if (!isListed(shift, tx.now)) throw conflict('shift_closed');
  const offerExpiresAt = offerExpiry(tx.now, shift.start);
  await moveApplications(tx, [application.id], {
    status: 'offered',
    offeredAt: tx.now,
    offerExpiresAt,
    offeredRevision: shift.revision,
  });

  const offers = await tx
    .selectFrom('applications')
    .select('clinicianId')
    .where('shiftId', '=', shift.id)
    .where('status', '=', 'offered')
    .execute();
  const isRace = isFirstToAccept(shift, offers.length);
  const facts = {
    expires: localMoment(offerExpiresAt, shift.timeZone),
    isFirstToAccept: isRace,
  };
  await tellClinician(
    tx,
    applicationEvents.offerMade,
    held,
    facts,
    offerExpiresAt,
  );
  // The earlier offers now say "first to accept" too.
  if (isRace)
    await announceChange(
      tx,
      offers.map(({ clinicianId }) => clinicianId),
      ['applications'],
    );
});

export const reject = stepHandler(
  'reject',
  'not_selected',
  (tx, { shift, application }) =>
    turnDown(tx, shift, [application], 'not_selected'),
);
