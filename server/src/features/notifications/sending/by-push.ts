import type { PushData } from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { after } from '#platform/clock';
import { sendPushes, type Push, type PushResult } from '#platform/push/gateway';
import type { Parcel } from './parcels';
import type { Carrier, Result } from './sender';

type Devices = Pick<Push, 'token' | 'platform'>[] | null;

/** How long a phone that is off may still be given a push whose subject never expires. */
const usualLife = { hours: 24 };

function toPushes(
  { id, to, kind, message, pressing, expiresAt }: Parcel<Devices>,
  now: Date,
): Push[] {
  const { title, body, link, icon, tone } = message;
  const data: PushData = { notificationId: id, kind, link, icon, tone };
  return (to ?? []).map(({ token, platform }) => ({
    id,
    token,
    platform,
    title,
    message: body,
    pressing,
    expiresAt: expiresAt ?? after(now, usualLife),
    data,
  }));
}

/** One device is enough: trying again for another would sound the first a second time. */
function resultOf(devices: (PushResult | undefined)[]): Result {
  if (devices.includes('accepted')) return 'sent';
  if (devices.includes('try_again')) return 'try_again';
  return devices.includes('unsupported') ? 'failed' : 'no_device';
}

export const byPush: Carrier<Devices> = {
  channel: 'push',
  batchSize: 500,
  address: sql`(select json_agg(json_build_object('token', token, 'platform', platform)) from push_tokens where user_id = u.id)`,
  send: async (parcels, services) => {
    const now = services.clock.now();
    const addressed = parcels.map((parcel) => ({
      parcel,
      pushes: toPushes(parcel, now),
    }));
    const results = await sendPushes(
      addressed.flatMap(({ pushes }) => pushes),
      services,
    );

    const dead = [...results].flatMap(([{ token }, result]) =>
      result === 'dead_token' ? token : [],
    );
    if (dead.length > 0)
      await services.db
        .deleteFrom('pushTokens')
        .where('token', 'in', dead)
        .execute();
    return new Map(
      addressed.map(({ parcel, pushes }) => [
        parcel,
        resultOf(pushes.map((push) => results.get(push))),
      ]),
    );
  },
};
