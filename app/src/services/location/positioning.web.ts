import { restartingWatch } from './restarting-watch';
import { toFix } from './to-fix';
import type { Positioning } from './types';

export const positioning: Positioning = {
  // A browser tells only by failing the watch.
  isSwitchedOn: () => Promise.resolve(true),

  watch: report =>
    restartingWatch(onAnswer => {
      const id = navigator.geolocation.watchPosition(
        position => {
          onAnswer();
          report({ fix: toFix(position) });
        },
        () => {
          // The page has its permission by now, so it is the device that withholds the position.
          onAnswer();
          report({ problem: 'switched_off' });
        },
        { enableHighAccuracy: true, maximumAge: 0 },
      );
      return () => navigator.geolocation.clearWatch(id);
    }),
};
