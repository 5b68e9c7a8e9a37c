import { threadId } from 'node:worker_threads';
import { SampleRefused } from '../../src/verification/matcher';
import { workerTask } from '../../src/verification/worker-task';

export type TestTask = 'answer' | 'refuse' | 'throw' | 'exit' | 'spin' | { gate: Int32Array };

export default workerTask((task: TestTask) => {
  if (task === 'refuse') throw new SampleRefused('Too large');
  if (task === 'throw') throw new Error('Out of memory');
  if (task === 'exit') process.exit(1);
  while (task === 'spin');
  if (typeof task === 'object') Atomics.wait(task.gate, 0, 0);
  return threadId;
});
