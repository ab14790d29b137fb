import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createObservable, type Observable } from '../domain/emitter';
import type { AppStatus } from '../platform/Platform';

function toAppStatus(state: string | null | undefined): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function observeAppStatus(): Observable<AppStatus> {
  const appStatus = createObservable(toAppStatus(AppState.currentState));
  AppState.addEventListener('change', state => appStatus.setValue(toAppStatus(state)));
  return appStatus;
}

/** Is true until NetInfo reports otherwise. A request over a dead connection fails on its own. */
export function observeConnectivity(): Observable<boolean> {
  // The default reachability probe requests a Google URL, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservable(true);
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
  return isOnline;
}
