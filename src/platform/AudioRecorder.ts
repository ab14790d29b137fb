/** Records one clip at a time. The caller must have the microphone permission. */
export interface AudioRecorder {
  /** Calls `onLevel` about ten times a second with the input level, from 0 to 1. */
  startRecording(onLevel: (level: number) => void): Promise<void>;
  /** Returns the clip as AAC in an MPEG-4 container. */
  stopRecording(): Promise<Uint8Array>;
}
