import { build } from 'esbuild';
import manifest from '../../package.json';

// Bundled CommonJS libraries still call require() for Node's own modules.
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

/** Bundles an entry point with all it imports, apart from the package's own dependencies. */
export async function bundleForNode(files: { entry: string; outFile: string }): Promise<void> {
  await build({
    entryPoints: [files.entry],
    outfile: files.outFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: { js: REQUIRE_BANNER },
    logLevel: 'warning',
  });
}
