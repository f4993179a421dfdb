import Fastify from 'fastify';

/** One entry of gorush's `POST /api/push`. */
export interface GatewayPush {
  notif_id: string;
  tokens: string[];
  platform: number;
  title: string;
  message: string;
  priority?: string;
  topic?: string;
  expiration?: number;
  collapse_id?: string;
  android?: { ttl: string };
  data: Record<string, unknown>;
}

export interface PushGateway {
  url: string;
  /** The size of each request so far. */
  batchSizes: number[];
  /** Tokens that the phone's maker no longer knows. */
  deadTokens: Set<string>;
  /** Platforms that it has no keys for. Their entries vanish, and are left out of the count. */
  disabledPlatforms: Set<number>;
  /** While `down` it answers 503; while `hung` it doesn't answer. */
  state: 'up' | 'down' | 'hung';
  close: () => Promise<void>;
}

/** Speaks the gateway's API on loopback, as gorush does with `core.sync`, and hands each push to `deliver`. */
export async function startPushGateway(
  deliver: (push: GatewayPush) => void,
): Promise<PushGateway> {
  const app = Fastify({ forceCloseConnections: true });
  const gateway: PushGateway = {
    url: '',
    batchSizes: [],
    deadTokens: new Set(),
    disabledPlatforms: new Set(),
    state: 'up',
    close: () => app.close(),
  };

  app.post<{ Body: { notifications: GatewayPush[] } }>(
    '/api/push',
    ({ body: { notifications } }, reply) => {
      if (gateway.state === 'hung') return reply;
      if (gateway.state === 'down') return reply.code(503).send();
      if (notifications.length > 100)
        return reply
          .code(400)
          .send({ code: 400, message: 'Over the limit of 100 notifications' });

      gateway.batchSizes.push(notifications.length);
      const enabled = notifications.filter(
        ({ platform }) => !gateway.disabledPlatforms.has(platform),
      );
      const logs = [];
      for (const push of enabled) {
        const isDead = push.tokens.some((token) =>
          gateway.deadTokens.has(token),
        );
        if (isDead)
          logs.push({
            notif_id: push.notif_id,
            type: 'failed-push',
            token: '**********',
            error: 'Unregistered',
          });
        else deliver(push);
      }
      return reply.send({ success: 'ok', counts: enabled.length, logs });
    },
  );

  gateway.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return gateway;
}
