import type { Cloud } from '../../src/cloud/Cloud';
import { waitUntil } from '../support/waitUntil';

/** The part of XMLHttpRequest that react-native-sse uses. The test plays the server. */
class FakeXmlHttpRequest {
  static readonly LOADING = 3;
  static readonly DONE = 4;
  static sentRequests: FakeXmlHttpRequest[] = [];

  body = '';
  isAborted = false;
  readyState = 0;
  responseText = '';
  status = 0;
  onerror = () => {};
  onreadystatechange = () => {};

  open(): void {}

  setRequestHeader(): void {}

  send(body: string): void {
    this.body = body;
    FakeXmlHttpRequest.sentRequests.push(this);
  }

  abort(): void {
    this.isAborted = true;
  }

  receiveText(text: string, status = 200): void {
    this.status = status;
    this.readyState = FakeXmlHttpRequest.LOADING;
    this.responseText += text;
    this.onreadystatechange();
  }

  receiveEvent(event: object): void {
    this.receiveText(`data: ${JSON.stringify(event)}\n\n`);
  }
}

/** Installs the fake, which Node lacks an original of, and gives `cloud` a user with an ID token. */
export function interceptStreams(cloud: Cloud): void {
  FakeXmlHttpRequest.sentRequests = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest });
  const auth = {
    authStateReady: async () => {},
    currentUser: { getIdToken: async () => 'id-token' },
  };
  Object.assign(cloud, { auth: Object.assign(Object.create(cloud.auth), auth) });
}

/** Returns the oldest request that no earlier call has returned. */
export async function waitForStream(): Promise<FakeXmlHttpRequest> {
  await waitUntil(() => expect(FakeXmlHttpRequest.sentRequests).not.toHaveLength(0));
  return FakeXmlHttpRequest.sentRequests.shift() as FakeXmlHttpRequest;
}
