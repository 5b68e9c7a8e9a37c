import { type AudioSet, createSound } from 'react-native-nitro-sound';

import { makeScratchFolder } from '../files/scratch';
import type { RecordVoice } from './types';

const FILE = 'voice.m4a';
// Both platforms write AAC in MP4 by default, and every microphone offers this rate.
const MONO: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 48_000,
};

export const recordVoice: RecordVoice = async whileRecording => {
  const folder = await makeScratchFolder();
  try {
    const sound = createSound();
    await sound.startRecorder(`${folder.path}/${FILE}`, MONO);
    await whileRecording();
    await sound.stopRecorder();
    return { bytes: await folder.read(FILE), mediaType: 'audio/mp4' };
  } finally {
    await folder.remove();
  }
};
