/** Stops a command with a message that tells the operator what to do. No stack is printed. */
export class OperatorError extends Error {}

function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}

/** Runs `work`, and words its failure as `what` followed by the deepest cause. */
export async function explaining<T>(what: string, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(`${what}: ${reasonOf(cause)}`, { cause });
  }
}
