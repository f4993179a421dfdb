import type { PushPlatform } from '@mendshift/contract/notifications';
import { z } from 'zod';
import type { Services } from '../services';

export interface Push {
  /** A device shows pushes with the same id as one. */
  id: string;
  token: string;
  platform: PushPlatform;
  title: string;
  message: string;
  /** Whether it should wake a sleeping phone. */
  pressing: boolean;
  expiresAt: Date;
  data: Record<string, string>;
}

/** `unsupported` means that the gateway is not set up for the device's platform. */
export type PushResult =
  'accepted' | 'dead_token' | 'unsupported' | 'try_again';

const bundleId = 'com.mendshift.app';
const pushesPerRequest = 100;
const timeoutMs = 20_000;
const longestAndroidSeconds = 28 * 24 * 3600;
/** Apple and Google refuse a push over 4 kB. */
const overlong = /^(.{500}).+/su;
const deadToken = /Unregistered|NotRegistered|Requested entity was not found/i;

const answer = z.object({
  counts: z.number(),
  logs: z
    .array(
      z.object({
        notif_id: z.string().optional(),
        error: z.string().optional(),
      }),
    )
    .nullish(),
});

/** One token an entry, named by its place in the request, since the gateway masks tokens when it reports a failure. */
function toEntry(push: Push, place: number, now: Date): object {
  const entry = {
    notif_id: String(place),
    tokens: [push.token],
    title: push.title,
    message: push.message.replace(overlong, '$1…'),
    priority: push.pressing ? 'high' : 'normal',
    sound: 'default',
    data: push.data,
  };
  const expiration = Math.ceil(push.expiresAt.getTime() / 1000);
  // On Android a topic would make it a broadcast.
  if (push.platform === 'ios')
    return {
      ...entry,
      platform: 1,
      topic: bundleId,
      expiration,
      collapse_id: push.id,
    };
  const seconds = Math.min(
    Math.max(0, expiration - Math.floor(now.getTime() / 1000)),
    longestAndroidSeconds,
  );
  return {
    ...entry,
    platform: 2,
    android: { ttl: `${seconds}s`, notification: { tag: push.id } },
  };
}

async function post(
  url: string,
  pushes: Push[],
  now: Date,
): Promise<PushResult[]> {
  const response = await fetch(`${url}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      notifications: pushes.map((push, place) => toEntry(push, place, now)),
    }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`The push gateway answered ${response.status}`);
  const { counts, logs } = answer.parse(JSON.parse(text));
  const errors = new Map(
    logs?.map((line) => [Number(line.notif_id), line.error]),
  );
  return pushes.map((_, place) => {
    const error = errors.get(place);
    if (error) return deadToken.test(error) ? 'dead_token' : 'try_again';
    return counts === 0 ? 'unsupported' : 'accepted';
  });
}

/** The gateway drops a disabled platform's entries without a word, so a request holds one platform and its count tells. */
function inRequests(pushes: Push[]): Push[][] {
  return ['ios', 'android'].flatMap((platform) => {
    const own = pushes.filter((push) => push.platform === platform);
    return Array.from(
      { length: Math.ceil(own.length / pushesPerRequest) },
      (_, index) =>
        own.slice(index * pushesPerRequest, (index + 1) * pushesPerRequest),
    );
  });
}

/** Hands pushes to the gateway named in the settings, which speaks the API of gorush. */
export async function sendPushes(
  pushes: Push[],
  { settings, clock, log }: Services,
): Promise<Map<Push, PushResult>> {
  const url = settings.pushGatewayUrl;
  if (!url) return new Map(pushes.map((push) => [push, 'unsupported']));
  const answered = await Promise.all(
    inRequests(pushes).map(async (request) => {
      const results = await post(url, request, clock.now()).catch(
        (err: unknown) => {
          log.warn({ err, count: request.length }, 'pushes not sent');
          return [];
        },
      );
      return request.map(
        (push, place) => [push, results[place] ?? 'try_again'] as const,
      );
    }),
  );
  return new Map(answered.flat());
}
