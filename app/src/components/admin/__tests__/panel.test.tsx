import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { closeApp, diskContents, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function adminWithSuspect() {
  const community = await testCommunity();
  await community.account('Ada', { role: 'admin' });
  const suspect = await community.member('Suspect');
  await signInAs('Ada');
  return { community, suspect };
}

test('an admin finds a member and mutes them, and nothing of it reaches the disk', async () => {
  const { suspect } = await adminWithSuspect();
  renderApp('/admin');
  await screen.findByText('Game server');
  await press('Find a member or character');
  fireEvent.changeText(await screen.findByLabelText('Username, ID or character'), 'USPE');
  await waitFor(() => expect(screen.queryByText('Admin')).not.toBeOnTheScreen());
  fireEvent.press(await screen.findByText('Suspect'));

  await press('Mute');
  await press('Mute for 1 day');
  await screen.findByText('Write something first.');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Flooding the chat');
  expect(await diskContents()).not.toContain('Flooding');
  await press('1 hour');
  await press('Mute for 1 hour');
  await screen.findByText(/^Muted until/);
  expect((await suspect.get('/me')).body.mute.reason).toBe('Flooding the chat');

  await closeApp();
  expect(await diskContents()).not.toMatch(/Suspect|Flooding|\/admin/);
});

test('a mute that cannot be sent keeps its reason, and its retry mutes once', async () => {
  const { community } = await adminWithSuspect();
  renderApp('/panel/member/id-Suspect?tab=characters');
  await press('Mute');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Flooding');
  await community.pause();
  await press('Mute for 1 day');
  await screen.findByText(/^No connection/);
  expect(screen.getByLabelText('Reason').props.value).toBe('Flooding');

  await community.restart();
  await press('Retry');
  await screen.findByText(/^Muted until/);
  const admin = await community.signIn('Ada');
  expect((await admin.get('/admin/users/id-Suspect/moderation')).body.mutes).toHaveLength(1);
});

test('an overview that fails to load says so above the queues, and loads on Retry', async () => {
  const { community } = await adminWithSuspect();
  await community.pause();
  renderApp('/admin');
  await screen.findByText('Could not load this');
  const [first] = screen.getAllByText(/^(Could not load this|Reports)$/);
  expect(first).toHaveTextContent('Could not load this');

  await community.restart();
  await press('Retry');
  await screen.findByText('Game server');
  expect(screen.queryByText('Could not load this')).not.toBeOnTheScreen();
});

test('a report appears in the open queue as it arrives, and dismissing it harms nobody', async () => {
  const { community, suspect } = await adminWithSuspect();
  const reporter = await community.member('Ann');
  const threat = await suspect.post('/messages', {
    to: 'Ann',
    text: 'Pay or else',
    clientKey: '1',
  });
  renderApp('/panel/reports');
  await screen.findByText('No open reports');
  await reporter.post('/reports', {
    subject: { kind: 'pm', id: threat.body.id },
    reason: 'harassment',
    clientKey: '2',
  });

  await screen.findByText('Pay or else');
  await press('Dismiss');
  await screen.findByText('No open reports');
  expect((await suspect.get('/me')).body.mute).toBeNull();
  await closeApp();
  expect(await diskContents()).not.toContain('Pay or else');
});

test('an unknown member is an error, not an empty page', async () => {
  await adminWithSuspect();
  renderApp('/panel/member/nobody');
  expect(await screen.findByText('The member was not found.')).toBeTruthy();
});
