import { sql } from 'kysely';
import createSubscriber from 'pg-listen';
import type { Db } from '../db/connect';
import type { Services } from '../services';

/** Word to every server, over NOTIFY. Payloads are JSON under 8 kB, so they carry ids. */
export interface Signal<Payload> {
  name: string;
  receive: (payload: Payload, services: Services) => Promise<void> | void;
}

export type AnySignal = Signal<never>;

interface Envelope {
  name: string;
  payload: unknown;
}

/** Shared by all signals: pg-listen rejoins its channels all at once, and pg wants one query at a time. */
const channel = 'signals';

/** Inside a transaction, the servers hear of it only on commit. */
export async function emit<Payload>(
  db: Db,
  signal: Signal<Payload>,
  payload: Payload,
): Promise<void> {
  const envelope: Envelope = { name: signal.name, payload };
  await sql`select pg_notify(${channel}, ${JSON.stringify(envelope)})`.execute(
    db,
  );
}

/** Listens until the returned function is called, reconnecting for as long as it takes. */
export async function listenForSignals(
  signals: AnySignal[],
  services: Services,
): Promise<() => Promise<void>> {
  const { settings, log, hub, clock } = services;
  const subscriber = createSubscriber(
    { connectionString: settings.databaseUrl, application_name: 'mendshift' },
    { retryTimeout: Infinity },
  );
  const underWay = new Set<Promise<void>>();
  subscriber.events.on('error', (err) =>
    log.error({ err }, 'listening failed'),
  );
  await subscriber.connect();

  const receivers = new Map(
    signals.map(({ name, receive }) => [name, receive]),
  );
  subscriber.notifications.on(channel, ({ name, payload }: Envelope) => {
    const receive = receivers.get(name);
    const relay = (async () => receive?.(payload as never, services))()
      .catch((err: unknown) =>
        log.error({ err, signal: name }, 'signal failed'),
      )
      .finally(() => underWay.delete(relay));
    underWay.add(relay);
  });
  await subscriber.listenTo(channel);
  // Signals sent while we were away are gone, so the apps must catch up.
  subscriber.events.on('connected', () => {
    for (const connection of hub.connections())
      connection.send('ready', { now: clock.now().toISOString() });
  });

  return async () => {
    await subscriber.close();
    await Promise.all(underWay);
  };
}
