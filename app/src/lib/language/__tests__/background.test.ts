import AsyncStorage from '@react-native-async-storage/async-storage';
import { readCatalogue } from '@rpg/contract/community';
import { setNotificationChannelAsync } from 'expo-notifications';

import { request } from '@/lib/api/client';
import { formatDate } from '@/lib/format/time';
import { startBackgroundChecks } from '@/lib/notifications/background-task';
import { drainInbox } from '@/lib/notifications/drain';
import { setUpNotifications } from '@/lib/notifications/set-up';
import { runBackgroundTasks, system } from '@/testing/notification-system';
import { signInAs, testCommunity } from '@/testing/phone';

const UKRAINIAN = `
Private messages: Листи
'{count, plural, one {# new private message} other {# new private messages}}':
  '{count, plural, one {# лист} few {# листи} other {# листів}}'
`;

it('speaks the saved language in a launch that draws nothing', async () => {
  const community = await testCommunity({ files: { 'languages/uk.yaml': UKRAINIAN } });
  await community.account('ann');
  const bob = await community.member('bob');
  await signInAs('ann');
  await drainInbox();
  const catalogue = await request(readCatalogue, { params: { code: 'uk' } });
  await AsyncStorage.setItem('rpg.language.catalogue', JSON.stringify(catalogue));
  for (const text of ['One', 'Two'])
    await bob.post('/messages', { to: 'ann', text, clientKey: text });

  setUpNotifications();
  await startBackgroundChecks();
  await runBackgroundTasks();
  expect(system.posted.map(({ content }) => content.body)).toEqual(['2 листи']);
  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    'pm',
    expect.objectContaining({ name: 'Листи' }),
  );
  expect(formatDate('2024-01-15T12:00:00Z')).toContain('січ');
});
