import { restartingWatch } from './restarting-watch';
import { toFix } from './to-fix';
import type { Positioning } from './types';

export const positioning: Positioning = {
  // A browser tells only by failing the watch.
  isSwitchedOn: () => Promise.resolve(true),

  watch: report =>
    restartingWatch(onAnswer => {
      let hadFix = false;
      const id = navigator.geolocation.watchPosition(
        position => {
          hadFix = true;
          onAnswer();
          report({ fix: toFix(position) });
        },
        () => {
          onAnswer();
          // The page has its permission, so it is the device that withholds the position. After a
          // fix that may be a passing gap, which the next watch will tell.
          if (!hadFix) report({ problem: 'switched_off' });
        },
        { enableHighAccuracy: true, maximumAge: 0 },
      );
      return () => navigator.geolocation.clearWatch(id);
    }),
};
