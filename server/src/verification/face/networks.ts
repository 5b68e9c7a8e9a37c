import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { modelFileName, modelFolder, type ModelName } from './model-files';

type Shape = [channels: number, height: number, width: number];

/** Runs a model on one planar image, and gives its outputs in the order that it declares them. */
export type Network = (input: Float32Array, shape: Shape) => Promise<Float32Array[]>;
export type Networks = Record<ModelName, Network>;

export async function loadNetworks(assetsDir: string): Promise<Networks> {
  // The pool spreads photos over the cores.
  env.wasm.numThreads = 1;

  async function load(name: ModelName): Promise<Network> {
    const model = await readFile(path.join(modelFolder(assetsDir), modelFileName(name)));
    const session = await InferenceSession.create(model, { logSeverityLevel: 3 });
    return async (input, shape) => {
      const tensor = new Tensor('float32', input, [1, ...shape]);
      const outputs = await session.run({ [session.inputNames[0]!]: tensor });
      return session.outputNames.map(output => outputs[output]!.data as Float32Array);
    };
  }

  return {
    detect: await load('detect'),
    landmark: await load('landmark'),
    feature: await load('feature'),
    liveness: await load('liveness'),
  };
}
