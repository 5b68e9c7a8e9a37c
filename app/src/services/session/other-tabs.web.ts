import type { OtherTabs } from './types';

const channel = new BroadcastChannel('session');

export const otherTabs: OtherTabs = {
  tell: () => channel.postMessage(null),
  listen: onChange => channel.addEventListener('message', onChange),
};
