import { createFormat } from '@mendshift/contract/format';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { after } from '../../server/src/platform/clock';
import { localMoment } from '../../server/src/platform/zones';
import { demoLogins } from '../demo/logins';
import { ports } from '../ports';
import type { GatewayPush } from '../stand-ins/push-gateway';
import type { Moment } from './upcoming';

interface Props {
  now: Date;
  moments: Moment[];
  pushes: GatewayPush[];
}

const steps = {
  '10 minutes': { minutes: 10 },
  '1 hour': { hours: 1 },
  '6 hours': { hours: 6 },
  '1 day': { days: 1 },
};

const inChicago = (instant: Date): string =>
  createFormat('en').moment(localMoment(instant, 'America/Chicago'));

function Clock({ now, moments }: Props): ReactElement {
  return (
    <form method="post" action="/clock">
      <h2>{inChicago(now)}</h2>
      <p>
        Moving the clock runs all that falls due. It only goes forward; npm run
        dev:reset brings it back.
      </p>
      {Object.entries(steps).map(([label, span]) => (
        <button key={label} name="to" value={after(now, span).toISOString()}>
          + {label}
        </button>
      ))}
      <ul>
        {moments.map(({ what, who, at }) => (
          <li key={what}>
            <button
              name="to"
              value={at.toISOString()}
              aria-label={`Jump: ${what}`}
            >
              Jump
            </button>
            <b>{what}</b>
            {inChicago(at)} · {who}
          </li>
        ))}
      </ul>
    </form>
  );
}

function Page(props: Props): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>Mendshift dev controls</title>
        <style>{styles}</style>
      </head>
      <body>
        <header>
          <h1>Mendshift dev controls</h1>
          <a href={`http://localhost:${ports.app}`} target="app">
            App
          </a>
          <a href={`http://localhost:${ports.mailbox}`} target="mailbox">
            Mailbox
          </a>
        </header>
        <Clock {...props} />
        <section>
          <h2>Demo logins</h2>
          <ul>
            {demoLogins.map(({ email, about }) => (
              <li key={email}>
                <b>{email}</b>
                {about}
              </li>
            ))}
          </ul>
        </section>
        <section>
          <h2>Pushes sent</h2>
          {props.pushes.length === 0 && (
            <p>
              None yet. A device gets pushes once someone has signed in on it.
            </p>
          )}
          <ul>
            {props.pushes.toReversed().map(({ notif_id, title, message }) => (
              <li key={notif_id}>
                <b>{title}</b>
                {message}
              </li>
            ))}
          </ul>
        </section>
      </body>
    </html>
  );
}

export function renderPage(props: Props): string {
  return `<!doctype html>${renderToStaticMarkup(<Page {...props} />)}`;
}

const styles = `
  body { margin: 0; background: #f6f7fb; color: #1a2233; font: 15px/1.45 system-ui, sans-serif }
  header { display: flex; align-items: center; gap: 20px; padding: 16px 24px; background: #ffd600 }
  h1 { margin: 0 auto 0 0; font-size: 20px }
  h2 { margin: 0; font-size: 20px }
  a { color: inherit; font-weight: 600 }
  form, section { max-width: 600px; margin: 16px auto; padding: 20px; border-radius: 12px; background: white }
  p, li { color: #4b4b57 }
  b { display: block; color: #1a2233 }
  ul { margin: 12px 0 0; padding: 0; list-style: none }
  li { padding: 10px 0; border-top: 1px solid #e6e6ec; white-space: pre-line }
  button { height: 44px; margin: 0 8px 8px 0; padding: 0 16px; border: 0; border-radius: 8px; background: #4a53c6; color: white; font: inherit; cursor: pointer }
  li button { float: right; margin: 0 0 0 12px }`;
