import { type Context, createContext, useContext, useSyncExternalStore } from 'react';
import type { Observable } from '../domain/emitter';
import type { Profile } from '../domain/records/profile';
import type { AppDependencies, Session } from '../services/session';
import type { SessionManager } from '../services/sessionManager';

export const AppContext = createContext<
  (AppDependencies & { sessionManager: SessionManager }) | null
>(null);
export const SessionContext = createContext<Session | null>(null);
export const ProfileContext = createContext<Profile | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useApp() {
  return useRequiredContext(AppContext, 'AppContext');
}

/** Is available while a user is signed in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Is available after onboarding, on every screen of the navigator. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useIsOnline(): boolean {
  return useObservable(useApp().platform.isOnline);
}
