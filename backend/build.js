/** Bundles the server into dist/. npm packages stay external, and core, which is TypeScript, is inlined. */
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  alias: { '@duebell/core': fileURLToPath(import.meta.resolve('@duebell/core')) },
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
