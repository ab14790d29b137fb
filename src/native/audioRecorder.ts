import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { type AudioSet, Sound } from 'react-native-nitro-sound';
import type { AudioRecorder } from '../platform/AudioRecorder';
import { consumeTemporaryFile } from './mediaStore';

/** Mono speech: 30 seconds take about 240 KB. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const RECORDING_PATH = `${CachesDirectoryPath}/recording.m4a`;
const METERING_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;

function toLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export const audioRecorder: AudioRecorder = {
  async startRecording(onLevel) {
    Sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({ currentMetering }) => onLevel(toLevel(currentMetering)));
    await Sound.startRecorder(RECORDING_PATH, AUDIO_SETTINGS, true);
  },
  async stopRecording() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
    return consumeTemporaryFile(RECORDING_PATH);
  },
};
