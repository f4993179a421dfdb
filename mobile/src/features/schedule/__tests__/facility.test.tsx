import { expect, test } from '@jest/globals';
import {
  applicationRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { scheduleRoutes } from '@mendshift/contract/schedule';
import { postingRoutes } from '@mendshift/contract/shifts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, recruiter } from '#test';
import { maya, posting, serverWithPosting } from './fixtures';

async function openAsRecruiter(path: string) {
  const server = serverWithPosting();
  await openApp({ server, path, user: recruiter });
  return server;
}

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the schedule shows its tiles and postings, and one day when that is chosen', async () => {
  const server = await openAsRecruiter('/schedule');
  for (const text of [
    '11 of 13',
    '8:00 AM–4:30 PM CST · $68/hr',
    '1 applicant',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Wednesday, February 3'));
  expect(await screen.findByText('Nothing on this day')).toBeOnTheScreen();
  expect(
    server.requests(scheduleRoutes.listWorkingDays)[0]?.query,
  ).toMatchObject({ from: '2027-02-03', to: '2027-02-03' });
});

test('a duplicate goes out a week later, at the start that reaches more', async () => {
  const server = await openAsRecruiter(`/post?copy=${posting.shift.id}`);
  expect(
    await screen.findByText('18 clinicians will be alerted'),
  ).toBeOnTheScreen();
  await press('Use 9:00 AM');
  await press('Publish');

  expect(
    await screen.findByLabelText('Opened: fewer than 5'),
  ).toBeOnTheScreen();
  expect(server.requests(postingRoutes.postShift)).toMatchObject([
    {
      body: {
        date: '2027-02-16',
        startTime: '09:00',
        endTime: '17:30',
        hourlyRate: 68,
        arrivalNotes: 'Park in lot B.',
      },
    },
  ]);
});

test('an edit names a mistyped rate, then sends only what changed', async () => {
  const server = await openAsRecruiter(`/post?edit=${posting.shift.id}`);
  server.reply(postingChangeRoutes.editShift, posting.shift);

  fireEvent.changeText(await screen.findByLabelText('Hourly rate'), '70,50');
  await press('Save changes');
  expect(
    await screen.findByText('Write the amount like 68 or 1,068.50.'),
  ).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Hourly rate'), '$70.50');
  expect(
    await screen.findByText('8 h paid · est. $564 per clinician'),
  ).toBeOnTheScreen();
  await press('Save changes');
  await waitFor(() =>
    expect(server.requests(postingChangeRoutes.editShift)[0]?.body).toEqual({
      hourlyRate: 70.5,
    }),
  );
});

test("an offer is made from an applicant's profile, after a question", async () => {
  const server = await openAsRecruiter('/applicants');
  server.reply(applicationRoutes.offer, {
    ...maya,
    status: 'offered',
    shiftId: posting.shift.id,
    clinicianId: maya.clinician.id,
    updatedAt: '2027-02-01T20:00:00.000Z',
  });
  fireEvent.press(await screen.findByText('PT · 9 years · Orthopedics'));
  expect(
    await screen.findByText('No. 1204417 · expires Jun 30, 2028'),
  ).toBeOnTheScreen();

  await press('Offer');
  expect(
    await screen.findByText('Make an offer to Maya Reyes?'),
  ).toBeOnTheScreen();
  expect(server.requests(applicationRoutes.offer)).toEqual([]);

  await press('Send offer');
  await waitFor(() =>
    expect(server.requests(applicationRoutes.offer)).toMatchObject([
      { params: { id: maya.id } },
    ]),
  );
});
