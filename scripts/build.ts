import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import serverPackage from '../server/package.json' with { type: 'json' };
import { exportApp } from './expo';

async function buildServer(): Promise<void> {
  await rm('server/dist', { recursive: true, force: true });
  await build({
    entryPoints: {
      main: 'server/src/main.ts',
      admin: 'server/src/admin.ts',
      'heic-worker': 'server/src/features/files/heic-worker.js',
    },
    outdir: 'server/dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    // The contract is TypeScript source, so it goes into the bundle.
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => name !== '@mendshift/contract',
    ),
  });
}

/** Compresses once here what the server would otherwise compress for every visitor. */
async function precompress(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) {
    if (!/\.(js|css|html|ttf|ico)$/.test(name)) continue;
    const path = join(folder, name);
    const content = await readFile(path);
    await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
    await writeFile(`${path}.br`, brotliCompressSync(content));
  }
}

await buildServer();
exportApp('--platform', 'web');
await precompress('mobile/dist');
