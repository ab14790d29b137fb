/** Makes the emulators and the provider server reachable at the Android device's own loopback. */
import { spawnSync } from 'node:child_process';
import { PORTS } from '../settings';
import { exitWithMessage } from './prerequisites';

for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.providers]) {
  const { status } = spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  if (status !== 0) {
    exitWithMessage('"adb reverse" failed: put adb on PATH and connect one device or emulator.');
  }
}
