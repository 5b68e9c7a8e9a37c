import { execFile } from 'node:child_process';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { bundleCommand } from './build/bundle';
import { buildFace } from './build/face';
import { copyFonts } from './build/fonts';
import { precompress } from './build/precompress';
import { buildSheetWorker } from './build/sheets';
import { buildVoice } from './build/voice';

const ROOT = path.resolve(import.meta.dirname, '..');

const { values } = parseArgs({ options: { out: { type: 'string', default: 'dist' } } });
const outDir = path.resolve(ROOT, values.out);

await Promise.all([
  bundleCommand(outDir),
  buildFace(outDir),
  buildVoice(outDir),
  buildSheetWorker(outDir),
  copyFonts(outDir),
  promisify(execFile)('npx', ['vite', 'build', '--emptyOutDir', '--outDir', `${outDir}/web`], {
    cwd: path.join(ROOT, 'app'),
  }).then(() => precompress(`${outDir}/web`)),
]);
