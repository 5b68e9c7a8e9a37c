import { nativeDevice } from '../../native/NativePabandDevice';
import type { TakeStamp } from './types';

export const takeStamp: TakeStamp = () => nativeDevice.uptime();
