import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '#test';
import { routeTable } from './route-table';
import { setScene } from './scene';

const seed = Number(process.env.SEED ?? 1);
const runsPerField = Number(process.env.RUNS ?? 5);

const badValue = fc.noBias(
  fc.constantFrom<unknown>(
    ...[
      null,
      true,
      [],
      {},
      [[]],
      [null],
      { toString: 1 },
      '',
      ' ',
      'constructor',
      '%',
      '\\',
      "'",
      '{{x}}',
    ],
    ...['a\0b', 'a\ud800b', 'x'.repeat(5000)],
    ...[
      '2027-02-30',
      '0000-01-01',
      '9999-12-31',
      '2000-01-01',
      '2099-12-31',
      '24:00',
      '0000-01-01T00:00:00.000Z',
      '+275760-09-13T00:00:00.000Z',
    ],
    ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308, 'NaN', '9'.repeat(30)],
  ),
);

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || !value) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function withValue<T>(sound: T, path: string[], value: unknown): T {
  const copy = structuredClone(sound);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] =
    value;
  return copy;
}

/** A sound value with one part made bad. */
function spoiled<T>(sound: T, paths = pathsIn(sound)) {
  return fc
    .tuple(fc.noBias(fc.constantFrom(...paths)), badValue)
    .map(([path, value]) => {
      const isInAddress = ['params', 'query'].includes(path[0]);
      const text =
        typeof value === 'string'
          ? value.toWellFormed()
          : JSON.stringify(value);
      return withValue(sound, path, isInAddress ? text : value);
    });
}

function expectClearAnswer({ status, body }) {
  expect(status).toBeLessThan(500);
  // A page is for a person in a browser.
  if (status < 400 || String(body).startsWith('<')) return;
  for (const words of [body.message, ...Object.values(body.fields ?? {})])
    expect(words).toMatch(/^(?!.*\{\{).* .*[.?]$/);
}

test(
  'no route fails on bad input or a spoiled cursor',
  { timeout: 600_000 },
  async ({ world }) => {
    const scene = await setScene(world);
    for (const { name, route, input } of routeTable(scene)) {
      const paths = pathsIn(input).filter(
        (path) => path.length > 1 || (path[0] === 'body' && input.body),
      );
      if (paths.length === 0) continue;
      const owner =
        route.access === 'public'
          ? world.stranger
          : scene.people[route.access[0]];
      const survives = async (
        requests: fc.Arbitrary<object>,
        fields: number,
      ) => {
        const property = fc.asyncProperty(requests, async (request) =>
          expectClearAnswer(await owner.attempt(route, request)),
        );
        const { counterexample, errorInstance } = await fc.check(property, {
          seed,
          numRuns: fields * runsPerField,
          endOnFailure: true,
        });
        expect
          .soft(
            errorInstance?.message,
            `${name} ${JSON.stringify(counterexample).slice(0, 600)}`,
          )
          .toBeUndefined();
      };

      if (input.query && 'cursor' in input.query) {
        const { nextCursor } = await owner.call(route, input);
        const key = nextCursor
          ? JSON.parse(Buffer.from(nextCursor, 'base64url').toString())
          : [world.now.toISOString(), scene.shift.id];
        const cursors = spoiled({ key }).map((bad) =>
          Buffer.from(JSON.stringify(bad.key)).toString('base64url'),
        );
        await survives(
          cursors.map((cursor) =>
            withValue(input, ['query', 'cursor'], cursor),
          ),
          4,
        );
      }
      await survives(spoiled(input, paths), paths.length);
    }
  },
);

test('every route that takes a body refuses one that is oversized or not JSON', async ({
  world,
}) => {
  const scene = await setScene(world);
  for (const { name, route, input } of routeTable(scene).filter(
    (row) => row.route.body,
  )) {
    const { headers } = scene.people[route.access[0]] ?? world.stranger;
    const send = async (body: string) => {
      const path = route.path.replace(
        /:(\w+)/,
        (_, param) => input.params[param],
      );
      const response = await fetch(`${world.url}/api${path}`, {
        method: route.method,
        headers: { ...headers, 'content-type': 'application/json' },
        body,
      });
      return (await response.json()).code;
    };
    expect(
      [
        await send(JSON.stringify({ note: 'x'.repeat(100_000) })),
        await send('{"note": '),
      ],
      name,
    ).toEqual(['too_large', 'unreadable_request']);
  }
});

test('no frame makes the server fail or drop the socket', async ({ world }) => {
  const { people, thread } = await setScene(world);
  const socket = await people.clinician.openSocket();
  const frames = fc.oneof(
    spoiled({
      event: 'message.send',
      data: { threadId: thread.id, body: 'Hello', clientId: undefined },
    }),
    spoiled({ event: 'auth', data: { token: 'a-token' } }),
    badValue,
  );
  for (const frame of fc.sample(frames, { seed, numRuns: 150 }))
    socket.ws.send(JSON.stringify(frame));
  socket.ws.send('{"event": ');
  socket.ws.send(Buffer.from([0xff, 0x00]));
  socket.send('ping', {});
  await socket.next('pong');

  const refusals = socket.frames.filter(({ event }) => event === 'refused');
  expect(new Set(refusals.map(({ data }) => data.code))).toEqual(
    new Set(['invalid', 'unreadable_request']),
  );
});
