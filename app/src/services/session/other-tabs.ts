import type { OtherTabs } from './types';

export const otherTabs: OtherTabs = { tell: () => undefined, listen: () => undefined };
