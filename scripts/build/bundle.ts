import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import manifest from '../../package.json';
import { writeLicenses } from './licenses';

// Bundled CommonJS libraries still call require() for Node's own modules.
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

const FOR_NODE = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  banner: { js: REQUIRE_BANNER },
  logLevel: 'warning',
  metafile: true,
} satisfies BuildOptions;

/** Bundles an entry point with all it imports, apart from the package's own dependencies. */
export async function bundleForNode(files: { entry: string; outFile: string }): Promise<void> {
  const { metafile } = await build({
    ...FOR_NODE,
    entryPoints: [files.entry],
    outfile: files.outFile,
  });
  writeLicenses(files.outFile, metafile);
}

/**
 * Writes `cli.js`, and a chunk for each `import()`, which then costs no memory until it is needed.
 * A CommonJS library loaded that way has only a default export.
 */
export async function bundleCommand(outDir: string): Promise<void> {
  await rm(path.join(outDir, 'chunks'), { recursive: true, force: true });
  const { metafile } = await build({
    ...FOR_NODE,
    entryPoints: { cli: path.resolve(import.meta.dirname, '../../server/src/cli/main.ts') },
    outdir: outDir,
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    // Node keeps all source text in memory. Names stay, for the stacks in the log.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
  });
  writeLicenses(path.join(outDir, 'cli.js'), metafile);
}
