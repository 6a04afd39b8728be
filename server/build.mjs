import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', issueKits: 'src/commands/issueKits.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@evenkeel/domain'),
  logLevel: 'info',
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
