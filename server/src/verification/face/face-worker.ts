import { workerData } from 'piscina';
import { workerTask } from '../worker-task';
import { loadNetworks, type Networks } from './networks';
import { readPhoto, type ReadingTask } from './reading';

const { assetsDir } = workerData as { assetsDir: string };
let networks: Networks | undefined;

export default workerTask(async (task: ReadingTask) => {
  // Loaded inside the first task, so that a failure reaches its caller with the cause.
  networks ??= await loadNetworks(assetsDir);
  return readPhoto(networks, task);
});
