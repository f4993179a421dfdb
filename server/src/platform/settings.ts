import { z } from 'zod';
import { SetupError } from './run-command';

const webUrl = z
  .url({ protocol: /^https?$/, error: 'must start with http:// or https://' })
  .transform((url) => url.replace(/\/+$/, ''));
const port = z.coerce.number('must be a port number').int().min(0).max(65535);

const variables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must start with smtp:// or smtps://',
  }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  PUBLIC_URL: webUrl,
  PORT: port.default(4000),
  HOST: z.string().default('0.0.0.0'),
  PUSH_GATEWAY_URL: webUrl.optional(),
  TRUST_PROXY: z.string().optional(),
  METRICS_PORT: port.optional(),
  REQUESTS_PER_MINUTE: z.coerce
    .number('must be a number')
    .int()
    .positive()
    .default(600),
});

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Where people open the app, with no slash at the end. */
  publicUrl: string;
  port: number;
  host: string;
  pushGatewayUrl?: string;
  trustProxy?: string;
  metricsPort?: number;
  /** On each server: for a person, or for an address whose callers have not signed in. */
  requestsPerMinute: number;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value),
  );
  const { data, error } = variables.safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in given
        ? `${name} ${message}.`
        : `${name} is not set. Set it in the environment or in .env.`;
    });
    throw new SetupError(lines.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL,
    port: data.PORT,
    host: data.HOST,
    pushGatewayUrl: data.PUSH_GATEWAY_URL,
    trustProxy: data.TRUST_PROXY,
    metricsPort: data.METRICS_PORT,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
  };
}
