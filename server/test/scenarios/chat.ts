import { chatRoutes, type Thread } from '@mendshift/contract/chat';
import type { Person } from '../person';
import { apply } from './bookings';
import { postShift } from './postings';

/** Has her apply to a new posting, and returns their thread about it as she sees it. */
export async function aThread(
  facility: Person,
  clinician: Person,
): Promise<Thread> {
  const shift = await postShift(facility);
  await apply(clinician, shift);
  return clinician.call(chatRoutes.openThread, { body: { shiftId: shift.id } });
}

/** Sends the texts in order, and waits until all are stored. */
export async function say(
  sender: Person,
  thread: { id: string },
  ...bodies: string[]
): Promise<void> {
  const socket = await sender.openSocket();
  for (const body of bodies) {
    const clientId = crypto.randomUUID();
    socket.send('message.send', { threadId: thread.id, body, clientId });
    await socket.next(
      'message.new',
      (message) => message.clientId === clientId,
    );
  }
  socket.ws.close();
}
