import { chatRoutes, type Thread } from '@mendshift/contract/chat';
import type { Person } from '../../server/test/person';
import { say } from '../../server/test/scenarios/chat';
import type { Cast } from './cast';
import type { Story } from './timeline';

/** The thread that her latest application to the facility opened. */
async function threadOf(clinician: Person, facility: Person): Promise<Thread> {
  const { items } = await clinician.call(chatRoutes.listThreads);
  const thread = items.find(
    ({ facilityId }) => facilityId === facility.user.facilityId,
  );
  if (!thread)
    throw new Error(`${clinician.email} has not applied to ${facility.email}`);
  return thread;
}

/** Reads what came before, then writes. */
async function answer(
  person: Person,
  thread: Thread,
  ...bodies: string[]
): Promise<void> {
  await person.call(chatRoutes.markThreadRead, {
    params: thread,
    body: { through: 100 },
  });
  await say(person, thread, ...bodies);
}

export async function* chats({
  dana,
  maya,
  sofia,
  cedar,
  pecan,
  juniper,
}: Cast): Story {
  yield { hours: -50 };
  const tomorrow = await threadOf(dana, cedar);
  const juryDuty = await threadOf(sofia, cedar);
  await answer(
    sofia,
    juryDuty,
    "I'm sorry about the jury duty day. The rest of the contract is still fine for me.",
  );
  yield { hours: -49 };
  await answer(cedar, juryDuty, "No problem, we'll find cover for that one.");

  yield { hours: -26 };
  await answer(
    cedar,
    tomorrow,
    'Thanks for accepting. Your login for our records system will be ready at the desk.',
  );

  yield { hours: -18 };
  const raise = await threadOf(dana, pecan);
  await answer(
    pecan,
    raise,
    'We added two evaluations to that morning, so we raised the rate.',
  );
  await answer(dana, raise, 'Thank you, that works for me.');

  yield { minutes: -200 };
  await answer(dana, tomorrow, 'Great. Should I come early for orientation?');
  await answer(
    maya,
    await threadOf(maya, cedar),
    'Is this the same third-floor unit as last month?',
  );
  yield { minutes: -135 };
  await answer(
    juniper,
    await threadOf(dana, juniper),
    "We've sent you an offer. Happy to answer any questions about the caseload.",
  );
  yield { minutes: -25 };
  await answer(
    cedar,
    tomorrow,
    '15 minutes is plenty.',
    'Bring a photo ID for your badge.',
  );
}
