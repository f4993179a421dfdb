import { expect, test } from '@jest/globals';
import { feedRoutes } from '@mendshift/contract/shifts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from '#test';
import { fitting, serverWithFeed, summary } from './fixtures';

test('the feed starts from her preferences, and says why a shift does not fit', async () => {
  const server = serverWithFeed();
  await openApp({ server, path: '/find' });

  expect(await screen.findByText('Fits your week · 1')).toBeOnTheScreen();
  expect(
    screen.getByText('Tue, Feb 9 · 8:00 AM–4:30 PM CST'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('Ends 30 min after your hours'),
  ).toBeOnTheScreen();
  expect(server.requests(feedRoutes.listFeed)[0]?.query).toMatchObject({
    maxMiles: 50,
    type: ['per_diem', 'short_term'],
    sort: 'match',
  });
});

test('the filter sheet counts a choice before it applies it', async () => {
  const server = serverWithFeed();
  await openApp({ server, path: '/find' });
  fireEvent.press(await screen.findByRole('button', { name: 'Filters · 2' }));
  await screen.findByRole('button', { name: 'Show 2 shifts' });

  server.reply(feedRoutes.countFeed, { total: 1 });
  fireEvent.press(screen.getByRole('radio', { name: '10 mi' }));
  const show = await screen.findByRole('button', { name: 'Show 1 shift' });
  const listedWithin = () =>
    server.requests(feedRoutes.listFeed).at(-1)?.query.maxMiles;
  expect(listedWithin()).toBe(50);

  fireEvent.press(show);
  await waitFor(() => expect(listedWithin()).toBe(10));
});

test('without a home address the feed asks for one, and distance cannot be filtered', async () => {
  const server = serverWithFeed();
  server.reply(feedRoutes.summarizeFeed, {
    ...summary,
    origin: null,
    hasHome: false,
  });
  await openApp({ server, path: '/find' });

  expect(await screen.findByText('Add your home address')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Filters · 1' }));
  expect(await screen.findByRole('radio', { name: '10 mi' })).toBeDisabled();
});

test('a shift shows its pay, its license coverage and the parts of its score', async () => {
  await openApp({ server: serverWithFeed(), path: `/shifts/${fitting.id}` });

  expect(await screen.findByText('Why this shift scores 97')).toBeOnTheScreen();
  for (const text of [
    '50 / 50',
    '28 / 30',
    '19 / 20',
    '$544.00',
    '1 of 2 places left',
    'Your Texas license is valid on the day',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Message facility' }),
  ).toBeDisabled();
});

test('her note is still there after applying fails offline', async () => {
  const server = serverWithFeed();
  await openApp({ server, path: `/shifts/${fitting.id}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  fireEvent.changeText(
    screen.getByLabelText('Note to the facility'),
    'I covered this unit in November.',
  );

  server.isOffline = true;
  fireEvent.press(screen.getByRole('button', { name: 'Send application' }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue('I covered this unit in November.'),
  ).toBeOnTheScreen();
});
