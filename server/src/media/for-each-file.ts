import PQueue from 'p-queue';

/** Lets every call finish before it reports a failure, so that none is still writing afterwards. */
export async function forEachFile<T>(
  files: T[],
  atOnce: number,
  work: (file: T) => Promise<void>,
): Promise<void> {
  const queue = new PQueue({ concurrency: atOnce });
  await queue.addAll(files.map(file => () => work(file))).finally(() => queue.onIdle());
}
