import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { storeSignedInUser } from '../../src/repositories/deviceRepository';
import type { TestSession } from './sessions';

/**
 * Starts the whole app on the phone of `session`, signed in. The app opens its own session on the
 * same data, so add records before this call and read them through `session` at any time.
 */
export async function renderApp({ platform, cloud, userId, email }: TestSession): Promise<void> {
  await storeSignedInUser(platform.storage, { userId, email });
  render(<App dependencies={{ platform, cloud }} />);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Selects a picker option, a segment or a choice chip. */
export async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function openFromMore(name: string): Promise<void> {
  await openTab('More');
  await pressButton(name);
}
