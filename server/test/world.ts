import { authRoutes } from '@mendshift/contract/auth';
import type { Language, Role } from '@mendshift/contract/core';
import pg from 'pg';
import { startSession } from '#features/auth/sessions';
import { findOrAddUser, loadUser } from '#features/auth/users';
import { after, type Span } from '#platform/clock';
import { transact } from '#platform/db/transact';
import { createLog } from '#platform/log';
import type { Settings } from '#platform/settings';
import {
  startPushGateway,
  type GatewayPush,
  type PushGateway,
} from '../../dev/stand-ins/push-gateway';
import { createServer, type Server } from '../src/app';
import { Client } from './client';
import { MailServer } from './mail-server';
import { Person } from './person';

export type RunningServer = Server & { url: string };

/**
 * The real server on a real database, SMTP server and push gateway, with a clock that stands still until moved.
 * Jobs run only on `tick()`, or by themselves after `server.work()`.
 */
export class World {
  now = new Date('2027-02-01T15:00:00Z');
  server!: RunningServer;
  gateway!: PushGateway;
  pushes: GatewayPush[] = [];
  readonly mail = new MailServer();
  readonly logLines: string[] = [];
  /** Someone who has not signed in. */
  readonly stranger = new Client(this);

  private readonly servers = new Set<RunningServer>();
  private people = 0;
  private watching = false;

  private constructor(
    readonly databaseUrl: string,
    private readonly webRoot?: string,
  ) {}

  static async start(databaseUrl: string, webRoot?: string) {
    const world = new World(databaseUrl, webRoot);
    await world.mail.start();
    world.gateway = await startPushGateway((push) => world.pushes.push(push));
    world.server = await world.startServer();
    return world;
  }

  get url() {
    return this.server.url;
  }

  get services() {
    return this.server.services;
  }

  get db() {
    return this.services.db;
  }

  /** One more server on the same database. */
  async startServer(settings: Partial<Settings> = {}) {
    const server = await createServer({
      settings: {
        databaseUrl: this.databaseUrl,
        smtpUrl: this.mail.url,
        mailFrom: 'Mendshift <hello@mendshift.test>',
        publicUrl: 'https://mendshift.test',
        pushGatewayUrl: this.gateway.url,
        host: '127.0.0.1',
        port: 0,
        requestsPerMinute: 1_000_000,
        ...settings,
      },
      clock: { now: () => this.now },
      log: createLog('info', { write: (line) => this.record(line) }),
      webRoot: this.webRoot,
    });
    const running: RunningServer = {
      ...server,
      url: await server.listen(),
      stop: async () => {
        if (this.servers.delete(running)) await server.stop();
      },
    };
    this.servers.add(running);
    return running;
  }

  private record(line: string) {
    this.logLines.push(line);
    const { level, msg, err } = JSON.parse(line);
    if (level >= 50) console.error(msg, err?.stack);
  }

  async restart(settings?: Partial<Settings>) {
    await this.server.stop();
    this.server = await this.startServer(settings);
  }

  /** As when PostgreSQL restarts. */
  async dropDatabaseConnections() {
    const client = new pg.Client(this.databaseUrl);
    await client.connect();
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
    );
    await client.end();
  }

  /** Does all that is due: expiries, reminders, email and push. */
  tick() {
    return this.server.tick();
  }

  /** Moves the clock, then ticks. To move it with the servers down, set `now`. */
  moveTo(instant: string | Date) {
    this.now = new Date(instant);
    return this.tick();
  }

  advance(span: Span) {
    return this.moveTo(after(this.now, span));
  }

  /** A new device for a new account, or for the one that has this email. Skips the emailed code, for speed. */
  signIn(
    role: Role,
    {
      email = `${role}${++this.people}@example.test`,
      ...rest
    }: { email?: string; language?: Language; timeZone?: string } = {},
  ) {
    return transact(this.services, async (tx) => {
      const { id } = await findOrAddUser(tx, { email, role, ...rest });
      return new Person(
        this,
        await startSession(tx, id),
        await loadUser(tx, id),
      );
    });
  }

  /** Signs in as the app does. */
  async signInByCode(role: 'clinician' | 'facility', email: string) {
    await this.stranger.call(authRoutes.requestCode, { body: { email, role } });
    const { token, user } = await this.stranger.call(authRoutes.verifyCode, {
      body: { email, code: this.mail.takeCode(email) },
    });
    return new Person(this, token, user);
  }

  takePushes(token: string) {
    const taken = this.pushes.filter(({ tokens }) => tokens.includes(token));
    this.pushes = this.pushes.filter((push) => !taken.includes(push));
    return taken;
  }

  /** Sends and discards what the setup caused. From here on, an email or push that the test doesn't take fails it. */
  async watchMessages() {
    await this.tick();
    this.mail.received = [];
    this.pushes = [];
    this.watching = true;
  }

  async unexpectedMessages() {
    if (!this.watching) return [];
    await this.tick();
    return [
      ...this.mail.received.map(
        ({ recipient, subject }) => `email to ${recipient}: ${subject}`,
      ),
      ...this.pushes.map(({ title, message }) => `push: ${title}: ${message}`),
    ];
  }

  async stop() {
    // Closed first, so that a sender waiting on either one gives up.
    await Promise.all([this.mail.close(), this.gateway.close()]);
    await Promise.all([...this.servers].map((server) => server.stop()));
  }
}
