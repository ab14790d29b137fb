import { PORTS } from '../../settings';
import { createPreviewSetting } from '../controls';

export const isOnline = createPreviewSetting('isOnline', true);

const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);

/** Makes requests to the emulators fail while the simulated phone is offline. */
export function blockRequestsWhileOffline(): void {
  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, options) => {
    const { port } = new URL(input instanceof Request ? input.url : input, window.location.href);
    return !isOnline.getValue() && EMULATOR_PORTS.includes(port)
      ? Promise.reject(new TypeError('Failed to fetch: the simulated phone is offline'))
      : fetchOnline(input, options);
  };
}
