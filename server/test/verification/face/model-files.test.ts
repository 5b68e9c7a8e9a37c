import { appendFile, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, test } from 'vitest';
import { buildFace } from '../../../../scripts/build/face';
import { createFaceMatcher } from '../../../src/verification/face/face-matcher';
import { builtAssets } from './built-assets';

const assetsDir = await builtAssets();
const modelFile = (name: string) => path.join(assetsDir, 'models/face', name);
const start = () => createFaceMatcher({ assetsDir, workers: 1 });

afterEach(() => buildFace(assetsDir));

test('ships whole models with their licence', async () => {
  expect(start).not.toThrow();
  expect(await readFile(modelFile('LICENSE'), 'utf8')).toContain('MIT License');
});

test.each(['fr_detect.onnx', 'fr_landmark.onnx', 'fr_feature.onnx', 'fr_liveness.onnx'])(
  'does not start when %s was changed',
  async name => {
    await appendFile(modelFile(name), '\0');
    expect(start).toThrow(`${name} is damaged`);
  },
);

test('does not start when a model is missing', async () => {
  await rm(modelFile('fr_feature.onnx'));
  expect(start).toThrow('fr_feature.onnx');
});
