import { authRoutes } from '@mendshift/contract/auth';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { describe, expect } from 'vitest';
import { test, type Person, type World } from '#test';
import type { Email } from '#test/mail-server';
import {
  aCrowd,
  alert,
  aReader,
  criticalNotice,
  fateOf,
  fill,
  inboxOf,
  nothing,
  oneOfEach,
  received,
} from './fixtures';

function onlyEmail(person: Person) {
  const emails = person.takeEmails();
  expect(emails).toHaveLength(1);
  return emails[0] as Email & { html: string };
}

const headerOf = (email: Email, name: string) =>
  email.headerLines.find(({ key }) => key === name)?.line ?? '';

function unsubscribeUrlOf(world: World, email: Email) {
  const [, path] =
    /<https:\/\/mendshift\.test(\S+)>/.exec(
      headerOf(email, 'list-unsubscribe'),
    ) ?? [];
  return world.url + path;
}

describe('an email', () => {
  test('has the facts in its subject and in both parts, with the zone, and loads nothing', async ({
    world,
  }) => {
    const pat = await aReader(world);
    const shiftId = await alert(world, [pat]);
    await world.tick();

    const { subject, text, html } = onlyEmail(pat);
    expect(subject).toMatch(/\$68\/hr.*Wed, Feb 10 · 9:00 AM–5:00 PM EST/);
    for (const fact of [
      'Wednesday, February 10',
      '9:00 AM–5:00 PM EST',
      'est. $544',
      `https://mendshift.test/shifts/${shiftId}`,
    ]) {
      expect(text).toContain(fact);
      expect(html).toContain(fact);
    }
    expect(html).not.toMatch(/<img|<link|url\(/);
  });

  test('is in the language that she has when it is sent', async ({ world }) => {
    const ana = await aReader(world);
    await alert(world, [ana]);
    await ana.call(authRoutes.updateMe, { body: { language: 'es' } });
    await world.tick();
    expect(onlyEmail(ana).html).toMatch(
      /lang="es".*miércoles, 10 de febrero.*Cancelar suscripción/is,
    );
  });

  test('keeps what people typed as text', async ({ world }) => {
    const pat = await aReader(world);
    await world.watchMessages();
    const description =
      '<a href="https://elsewhere.test">$& {{title}} $t(auth.heading)</a>';
    await alert(world, [pat], {
      facilityName: '<b>A&B</b>\r\nBcc: other@example.test',
      description,
    });
    await world.tick();

    const { subject, text, html, bcc } = onlyEmail(pat);
    expect(subject).toContain('<b>A&B</b> Bcc: other@example.test');
    expect(bcc).toBeUndefined();
    expect(text).toContain(description);
    expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
    expect(html).not.toContain('href="https://elsewhere.test');
    expect(pat.takePushes()).toMatchObject([
      { message: expect.stringContaining('<b>A&B</b>') },
    ]);
  });
});

describe('sending', () => {
  test('goes by priority: a critical notice and an urgent alert pass a backlog', async ({
    world,
  }) => {
    const [pat, sam] = [await aReader(world), await aReader(world)];
    await alert(world, await aCrowd(world, 110));
    await alert(world, [pat, sam]);
    await alert(world, [pat], { urgent: true });
    await criticalNotice(world, [pat]);
    await world.tick();

    const firstBatch = world.mail.received
      .slice(0, 100)
      .map(({ recipient }) => recipient);
    expect(
      firstBatch.filter((recipient) => !recipient.startsWith('crowd')),
    ).toEqual([pat.email, pat.email]);
    expect(
      pat.takeEmails().map(({ subject }) => subject?.split(' ')[0]),
    ).toEqual(['Your', 'Urgent', 'New']);
  });

  test('with the mail server down for 25 minutes, inbox and push are on time and one email follows', async ({
    world,
  }) => {
    const pat = await aReader(world);
    await world.watchMessages();
    world.mail.state = 'down';
    await alert(world, [pat]);
    await world.tick();
    expect(received(pat)).toEqual({ emails: 0, pushes: 1 });
    expect(await fateOf(pat)).toEqual({ email: 'retrying', push: 'sent' });

    for (let minute = 0; minute < 25; minute++)
      await world.advance({ minutes: 1 });
    expect(
      world.logLines.filter((line) => line.includes('emails not sent')),
    ).toHaveLength(8);
    world.mail.state = 'up';
    await world.advance({ minutes: 5 });
    expect(received(pat)).toEqual({ emails: 1, pushes: 0 });
    await world.advance({ hours: 1 });
  });

  test('stops retrying once the message is stale, or after 24 hours', async ({
    world,
  }) => {
    const pat = await aReader(world);
    world.mail.state = 'down';
    const shiftId = await alert(world, [pat]);
    await alert(world, [pat]);
    await world.watchMessages();
    await fill(world, shiftId);

    await world.advance({ hours: 23 });
    expect(await fateOf(pat)).toMatchObject({ email: 'retrying' });
    await world.advance({ hours: 1 });
    expect([await fateOf(pat), await fateOf(pat, 1)]).toMatchObject([
      { email: 'failed' },
      { email: 'stale' },
    ]);
    world.mail.state = 'up';
    await world.advance({ hours: 1 });
  });

  test('gives up on a bad address at once, without holding up its batch or logging it', async ({
    world,
  }) => {
    const [gone, pat] = [await aReader(world), await aReader(world)];
    world.mail.unknownAddresses.add(gone.email);
    await alert(world, [gone, pat]);
    await world.tick();

    expect(received(pat)).toEqual(oneOfEach);
    expect(await fateOf(gone)).toEqual({ email: 'failed', push: 'sent' });
    expect(world.logLines.join()).not.toContain(gone.email);
  });

  test.for([
    { hung: 'mail', other: 'pushes' },
    { hung: 'gateway', other: 'emails' },
  ] as const)(
    'starts by itself, and $other go on while the $hung hangs',
    async ({ hung, other }, { world }) => {
      const pat = await aReader(world);
      await world.server.work();
      world[hung].state = 'hung';
      for (let count = 0; count < 3; count++) {
        await criticalNotice(world, [pat]);
        await expect
          .poll(() => received(pat), { timeout: 15_000 })
          .toEqual({ ...nothing, [other]: 1 });
      }
    },
  );
});

describe('unsubscribing', () => {
  test('a scanner that fetches every link changes nothing', async ({
    world,
  }) => {
    const pat = await aReader(world);
    await alert(world, [pat]);
    await world.tick();
    const state = () =>
      Promise.all([
        pat.call(authRoutes.getMe),
        pat.call(notificationRoutes.getSettings),
        inboxOf(pat),
      ]);
    const before = await state();

    const email = onlyEmail(pat);
    const paths = [
      ...email.html.matchAll(/href="https:\/\/mendshift\.test([^"]+)"/g),
    ].map(([, path]) => path);
    expect(paths).toHaveLength(3);
    for (const path of paths) await (await fetch(world.url + path)).text();
    expect(
      await (await fetch(unsubscribeUrlOf(world, email))).text(),
    ).toContain('Stop emails about new shifts?');
    expect(await state()).toEqual(before);
  });

  test.for([
    { encoding: 'URL-encoded', body: new URLSearchParams() },
    { encoding: 'multipart', body: new FormData() },
  ])(
    "one $encoding click stops that topic's email for that person alone",
    async ({ body }, { world }) => {
      const [pat, sam] = [await aReader(world), await aReader(world)];
      await alert(world, [pat, sam]);
      await world.tick();
      const email = onlyEmail(pat);
      expect(headerOf(email, 'list-unsubscribe-post')).toBe(
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
      );
      await world.watchMessages();

      body.set('List-Unsubscribe', 'One-Click');
      const response = await fetch(unsubscribeUrlOf(world, email), {
        method: 'POST',
        body,
        redirect: 'error',
      });
      expect(await response.text()).toContain('email you about new shifts');

      await alert(world, [pat, sam]);
      await world.tick();
      expect([received(pat), received(sam)]).toEqual([
        { emails: 0, pushes: 1 },
        oneOfEach,
      ]);
      await alert(world, [pat], { urgent: true });
      await world.tick();
      expect(received(pat)).toEqual(oneOfEach);
    },
  );

  test('with no topic it switches email off, and with an unknown token it does nothing', async ({
    world,
  }) => {
    const pat = await aReader(world);
    await criticalNotice(world, [pat]);
    await world.tick();
    expect(
      await world.stranger.refusal(notificationRoutes.unsubscribe, {
        params: { token: pat.id },
      }),
    ).toMatchObject({ status: 404 });

    await (
      await fetch(unsubscribeUrlOf(world, onlyEmail(pat)), { method: 'POST' })
    ).text();
    expect(await pat.call(authRoutes.getMe)).toMatchObject({
      emailOn: false,
      pushOn: true,
    });
  });
});
