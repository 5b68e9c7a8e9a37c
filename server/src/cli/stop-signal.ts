import { OperatorError } from '../startup/operator-error';

/** Aborts on SIGTERM or SIGINT. Repeats are ignored, since npm passes a Ctrl+C on a second time. */
export function stopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGTERM', 'SIGINT']) {
    process.on(name, () => controller.abort(new OperatorError('Interrupted. Nothing was kept.')));
  }
  return controller.signal;
}
