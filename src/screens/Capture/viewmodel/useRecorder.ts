import { useEffect, useRef, useState } from 'react';
import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '../../../domain/ai/limits';
import { AppError } from '../../../domain/errors';
import { useApp } from '../../../hooks/appContext';
import type { Platform } from '../../../platform/Platform';

type RecorderState =
  | { status: 'idle' | 'denied' | 'tooShort' }
  | { status: 'recording'; elapsedMs: number; levels: number[] }
  | { status: 'failed'; error: AppError };

/** Resolves when `signal` aborts, at the time limit, or when the app leaves the foreground. */
function waitForRecordingEnd({ appStatus, clock }: Platform, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const cancelTimer = clock.startTimer(finishWait, MAX_RECORDING_MS);
    const unsubscribe = appStatus.subscribe(status => status === 'background' && finishWait());
    function finishWait(): void {
      cancelTimer();
      unsubscribe();
      resolve();
    }
    signal.addEventListener('abort', finishWait);
    if (signal.aborted) {
      finishWait();
    }
  });
}

/** Records from `startRecording` until `finishRecording`, and passes the clip to `onRecorded`. */
export function useRecorder(onRecorded: (audio: Uint8Array) => void) {
  const { platform } = useApp();
  const { audioRecorder, clock, permissions } = platform;
  const [state, setState] = useState<RecorderState>({ status: 'idle' });
  const releaseControllerRef = useRef<AbortController | null>(null);

  async function recordClip(releaseSignal: AbortSignal): Promise<RecorderState> {
    if (!(await permissions.requestPermission('microphone'))) {
      return { status: 'denied' };
    }
    // The user lifts their finger to answer the permission prompt.
    if (releaseSignal.aborted) {
      return { status: 'tooShort' };
    }
    const startMs = clock.getTime();
    let levels: number[] = [];
    setState({ status: 'recording', elapsedMs: 0, levels });
    await audioRecorder.startRecording(level => {
      levels = [...levels, level];
      const elapsedMs = clock.getTime() - startMs;
      setState(current =>
        current.status === 'recording' ? { ...current, elapsedMs, levels } : current,
      );
    });
    await waitForRecordingEnd(platform, releaseSignal);
    if (clock.getTime() - startMs < MIN_RECORDING_MS) {
      // Android's recorder rejects a stop before it has received any audio.
      await audioRecorder.stopRecording().catch(() => undefined);
      return { status: 'tooShort' };
    }
    onRecorded(await audioRecorder.stopRecording());
    return { status: 'idle' };
  }

  async function startRecording(): Promise<void> {
    if (releaseControllerRef.current) {
      return;
    }
    releaseControllerRef.current = new AbortController();
    try {
      setState(await recordClip(releaseControllerRef.current.signal));
    } catch (error) {
      setState({
        status: 'failed',
        error: new AppError('recordingFailed', 'AudioRecorder failed', error),
      });
    }
    releaseControllerRef.current = null;
  }

  useEffect(() => () => releaseControllerRef.current?.abort(), []);

  return { state, startRecording, finishRecording: () => releaseControllerRef.current?.abort() };
}
