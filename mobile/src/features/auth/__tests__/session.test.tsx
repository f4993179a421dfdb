import { beforeEach, expect, test } from '@jest/globals';
import { authRoutes } from '@mendshift/contract/auth';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  clinician,
  createFakeServer,
  openApp,
  verifier,
  type FakeServer,
} from '#test';
import { sessionToken } from '@/services/sessionToken';

let server: FakeServer;

beforeEach(() => {
  server = createFakeServer();
  server.reply(authRoutes.requestCode, { expiresInMinutes: 10 });
});

async function press(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

const emailSwitch = { name: 'Email notifications' };

test('a link opened while signed out opens after signing in', async () => {
  server.reply(authRoutes.verifyCode, { token: 'fresh', user: clinician });
  await openApp({ server, user: null, path: '/about' });

  await type('Email', ' Dana@Example.test ');
  await press('Email me a code');
  await type('Sign-in code', ' 042 917\n');
  await press('Sign in');

  await screen.findByText('Data and credits');
  expect(server.requests(authRoutes.verifyCode)).toEqual([
    {
      body: {
        email: 'dana@example.test',
        code: '042917',
        timeZone: 'America/Los_Angeles',
      },
    },
  ]);
  expect(sessionToken.current()).toBe('fresh');
});

test('a bad address and a wrong code are each explained beside their field', async () => {
  server.refuse(authRoutes.verifyCode, 400, 'code_wrong');
  await openApp({ server, user: null });

  await type('Email', 'dana@');
  await press('Email me a code');
  await screen.findByText('Write the address like name@example.com.');
  expect(server.requests(authRoutes.requestCode)).toEqual([]);

  await type('Email', 'dana@example.test');
  await press('Email me a code');
  await type('Sign-in code', '111111');
  await press('Sign in');
  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByLabelText('Sign-in code').props.value).toBe('111111');
});

test('a 401 forgets the session and returns to sign-in', async () => {
  server.refuse(authRoutes.updateMe, 401, 'signed_out');
  const { store, socket } = await openApp({ server, path: '/settings' });

  fireEvent.press(await screen.findByRole('switch', emailSwitch));

  await screen.findByText('Sign in or sign up');
  expect(sessionToken.current()).toBeNull();
  expect(JSON.stringify(store.getState())).not.toContain(clinician.email);
  expect(socket.isUp).toBe(false);
});

test('a session that the server ends returns to sign-in', async () => {
  const { socket } = await openApp({ server, path: '/settings' });

  act(socket.endSession);

  await screen.findByText('Sign in or sign up');
  expect(sessionToken.current()).toBeNull();
});

test('offline, a switch says so and goes back', async () => {
  await openApp({ server, path: '/settings' });
  server.isOffline = true;

  fireEvent.press(await screen.findByRole('switch', emailSwitch));

  await screen.findByText("You're offline");
  await waitFor(() =>
    expect(
      screen.queryByRole('switch', { ...emailSwitch, checked: true }),
    ).not.toBeNull(),
  );
});

test('a server error offers a retry, which sends the same change', async () => {
  server.refuse(authRoutes.updateMe, 500, 'server_error');
  await openApp({ server, path: '/settings' });

  fireEvent.press(await screen.findByRole('switch', emailSwitch));
  await press('Retry');

  const change = { body: { emailOn: false } };
  await waitFor(() =>
    expect(server.requests(authRoutes.updateMe)).toEqual([change, change]),
  );
});

test('a change of language on another device shows here', async () => {
  const { socket } = await openApp({ server, path: '/settings' });
  server.reply(authRoutes.getMe, { ...clinician, language: 'es' });

  act(() => socket.emit('data.changed', { resources: ['account'] }));

  await screen.findByText('Cerrar sesión');
  expect(screen.queryByText('Sign out')).toBeNull();
});

test("another role's screen is not found", async () => {
  await openApp({ server, user: verifier, path: '/preferences' });

  expect(screen.queryByText("This page isn't here")).not.toBeNull();
});
