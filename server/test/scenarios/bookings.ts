import {
  applicationRoutes,
  myShiftsRoutes,
  postingChangeRoutes,
  type Application,
  type BookedDay,
} from '@mendshift/contract/applications';
import type { RouteInput } from '@mendshift/contract/core';
import type { Shift } from '@mendshift/contract/shifts';
import type { Client } from '../client';

interface Named {
  id: string;
}

/** The input of an action on a record. */
export function on({ id }: Named): {
  params: Named;
  body: Record<string, never>;
} {
  return { params: { id }, body: {} };
}

export function apply(
  clinician: Client,
  shift: Named,
  note?: string,
): Promise<Application> {
  return clinician.call(applicationRoutes.apply, {
    ...on(shift),
    body: { note },
  });
}

/** She applies, and is offered a place. */
export async function offer(
  facility: Client,
  clinician: Client,
  shift: Named,
): Promise<Application> {
  return facility.call(
    applicationRoutes.offer,
    on(await apply(clinician, shift)),
  );
}

/** She applies, is offered a place, and accepts. */
export async function book(
  facility: Client,
  clinician: Client,
  shift: Named,
): Promise<Application> {
  return clinician.call(
    applicationRoutes.accept,
    on(await offer(facility, clinician, shift)),
  );
}

/** She opens the application to see them, which marks its notices as read. */
export async function daysOf(
  clinician: Client,
  { id }: Named,
): Promise<BookedDay[]> {
  const { days } = await clinician.call(myShiftsRoutes.getMyApplication, {
    params: { id },
  });
  return days;
}

/** One of `daysOf`: that on a date, or the first. */
export async function dayOf(
  clinician: Client,
  application: Named,
  date?: string,
): Promise<BookedDay> {
  const day = (await daysOf(clinician, application)).find(
    (booked) => !date || booked.date === date,
  );
  if (!day) throw new Error('The application has no such day');
  return day;
}

export function editShift(
  facility: Client,
  shift: Named,
  body: RouteInput<typeof postingChangeRoutes.editShift>['body'],
): Promise<Shift> {
  return facility.call(postingChangeRoutes.editShift, { ...on(shift), body });
}

export function cancelShift(
  facility: Client,
  shift: Named,
  reason?: string,
): Promise<Shift> {
  return facility.call(postingChangeRoutes.cancelShift, {
    ...on(shift),
    body: { reason },
  });
}
