import { act, screen } from '@testing-library/react-native';
import { interceptStreams, waitForStream } from '../../../test/fakes/fakeXmlHttpRequest';
import { fillField, openFromMore, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { findOwnKey, storeOwnKey } from '../../services/aiData';

async function openAdvisor(ownKey: string | null = 'sk-own-key') {
  const session = await createTestSession();
  await storeOwnKey(session, ownKey);
  await renderApp(session);
  await openFromMore('AI Advisor');
  return session;
}

async function openOnlineAdvisor() {
  const session = await openAdvisor();
  interceptStreams(session.cloud);
  await act(async () => session.platform.isOnline.setValue(true));
}

async function askQuestion(question: string) {
  await fillField('Ask a question', question);
  await pressButton('Send');
  return act(waitForStream);
}

test('an own key unlocks the advisor without Plus', async () => {
  const session = await openAdvisor(null);
  await screen.findByText('The advisor is part of Plus');

  await pressButton(/^Your own API key/);
  await fillField('API key', ' sk-pasted-key\n');
  await pressButton('Save');

  expect(await screen.findByText('Ask about your money')).toBeOnTheScreen();
  expect(await findOwnKey(session)).toBe('sk-pasted-key');
});

test('a key with spaces gets a field error', async () => {
  await openAdvisor(null);

  await pressButton(/^Your own API key/);
  await fillField('API key', 'Bearer sk-pasted-key');
  await pressButton('Save');

  expect(await screen.findByText(/doesn’t look like an API key/)).toBeOnTheScreen();
});

test('offline, no question can be sent', async () => {
  await openAdvisor();

  await fillField('Ask a question', 'How am I doing?');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Where did my money go/ })).toBeDisabled();
});

test('Stop closes the stream and keeps the partial answer', async () => {
  await openOnlineAdvisor();
  const request = await askQuestion('How am I doing?');
  act(() => request.receiveEvent({ message: 'You spent' }));

  await pressButton('Stop');

  await screen.findByText('Stopped.');
  expect(screen.getByText('You spent')).toBeOnTheScreen();
  expect(request.isAborted).toBe(true);
});

test('Retry replaces a failed answer', async () => {
  await openOnlineAdvisor();
  const failedRequest = await askQuestion('How am I doing?');
  act(() => failedRequest.receiveEvent({ error: { details: { code: 'aiIncomplete' } } }));

  await pressButton('Retry');
  (await act(waitForStream)).receiveEvent({ result: { answer: 'You are doing well.' } });

  expect(await screen.findByText('You are doing well.')).toBeOnTheScreen();
  expect(screen.queryByText(/was cut off/)).toBeNull();
});

test('a follow-up question carries the earlier exchange', async () => {
  await openOnlineAdvisor();
  (await askQuestion('How am I doing?')).receiveEvent({ result: { answer: 'Well.' } });
  await screen.findByText('Well.');

  const request = await askQuestion('Why?');

  expect(JSON.parse(request.body).data).toMatchObject({
    history: [{ question: 'How am I doing?', answer: 'Well.' }],
    question: 'Why?',
  });
});
