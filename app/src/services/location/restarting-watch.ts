import type { PositionWatch } from './types';

/**
 * iOS and browsers fall silent while the device stands still, but answer a new watch. One that is
 * still searching is left alone, since starting over would only delay it.
 */
export function restartingWatch(start: (onAnswer: () => void) => () => void): PositionWatch {
  let answered = false;
  const onAnswer = (): void => {
    answered = true;
  };
  let stop = start(onAnswer);
  return {
    nudge() {
      if (!answered) return;
      answered = false;
      stop();
      stop = start(onAnswer);
    },
    stop: () => stop(),
  };
}
