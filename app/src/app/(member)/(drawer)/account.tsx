import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { IdentityCard } from '@/components/account/IdentityCard';
import { OwnGameLinks } from '@/components/game-links/OwnGameLinks';
import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { useMe } from '@/lib/session/use-me';

export default function UserDataRoute() {
  const me = useMe();
  return (
    <Page title={t`User data`}>
      <IdentityCard user={me} groups={me.groups} />
      <OwnGameLinks />
      <Panel rows>
        <DetailRow
          icon="people-outline"
          label={t`My characters`}
          onPress={() => router.navigate('/characters')}
        />
        <DetailRow
          icon="trash-outline"
          label={t`Erase my data`}
          danger
          onPress={() => router.push('/erasure')}
        />
      </Panel>
      <AppText variant="meta" tone="muted" center>
        {t`Your name and password are changed on the community’s website.`}
      </AppText>
    </Page>
  );
}
