import { randomUUID } from 'node:crypto';
import { briefOf } from '@mendshift/contract/shifts';
import type {
  AboutApplicant,
  AboutApplication,
} from '#features/notifications/catalogue/applications/facts';
import type { EventDefinition } from '#features/notifications/define-event';
import { notify, notifyEach } from '#features/notifications/notify';
import type { Tx } from '#platform/db/transact';
import type { Held, LockedApplication, FullShift } from './locks';

/** Tells each clinician of what happened to her own application. */
export async function tellClinicians<Facts>(
  tx: Tx,
  event: EventDefinition<AboutApplication & Facts>,
  shift: FullShift,
  notices: {
    application: LockedApplication;
    facts: NoInfer<Facts>;
    expiresAt?: Date | string;
  }[],
): Promise<void> {
  const brief = briefOf(shift);
  await notifyEach(
    tx,
    event,
    notices.map(({ application, facts, expiresAt }) => ({
      userId: application.clinicianId,
      refId: application.id,
      // The application's lock already makes each notice happen once.
      key: randomUUID(),
      data: { applicationId: application.id, shift: brief, ...facts },
      expiresAt,
    })),
  );
}

export function tellClinician<Facts>(
  tx: Tx,
  event: EventDefinition<AboutApplication & Facts>,
  { shift, application }: Held,
  facts: NoInfer<Facts>,
  expiresAt?: Date | string,
): Promise<void> {
  return tellClinicians<Facts>(tx, event, shift, [
    { application, facts, expiresAt },
  ]);
}

export async function tellFacility<Facts>(
  tx: Tx,
  event: EventDefinition<AboutApplicant & Facts>,
  { shift, application: { id, name, discipline } }: Held,
  facts: NoInfer<Facts>,
  expiresAt?: Date | string,
): Promise<void> {
  await notify(tx, event, {
    to: [shift.ownerId],
    refId: id,
    data: {
      applicationId: id,
      shift: briefOf(shift),
      name,
      discipline,
      ...facts,
    },
    expiresAt,
  });
}
