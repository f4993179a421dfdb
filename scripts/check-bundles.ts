// Exports the iOS, Android and web bundles, and reads their source maps and the built server's
// to prove that nothing unshipped went into them.
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportApp } from './expo';

const unshipped = /(^|\/)(dev|e2e|bench|test|__tests__)\//;

async function ownSources(folder: string): Promise<string[]> {
  const sources: string[] = [];
  for (const name of await readdir(folder, { recursive: true })) {
    if (!name.endsWith('.map')) continue;
    const map = JSON.parse(await readFile(join(folder, name), 'utf8')) as {
      sources: string[];
    };
    sources.push(
      ...map.sources.filter((source) => !source.includes('node_modules/')),
    );
  }
  return sources;
}

async function check(build: string, folder: string): Promise<void> {
  const sources = await ownSources(folder);
  assert.ok(
    sources.some((source) => source.includes('contract/src/')),
    `The ${build} build's source maps list none of our files.`,
  );
  assert.deepEqual(
    sources.filter((source) => unshipped.test(source)),
    [],
    `The ${build} build holds files that must not ship.`,
  );
  console.log(
    `${build}: ${sources.length} source files, none from dev/ or the tests`,
  );
}

const platforms = ['ios', 'android', 'web'];
const output = await mkdtemp(join(tmpdir(), 'mendshift-bundles-'));
try {
  exportApp(
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    output,
    ...hermesOptions(),
  );
  for (const platform of platforms)
    await check(platform, join(output, '_expo/static/js', platform));
  await check('server', 'server/dist');
} finally {
  await rm(output, { recursive: true });
}

/** Hermes ships no compiler for Linux on Arm. */
function hermesOptions(): string[] {
  return process.platform === 'linux' && process.arch !== 'x64'
    ? ['--no-bytecode']
    : [];
}
