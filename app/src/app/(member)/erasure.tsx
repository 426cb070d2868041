import { t } from '@lingui/core/macro';

import { ErasureRequestCard } from '@/components/account/ErasureRequestCard';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';

export default function ErasureRoute() {
  return (
    <Page title={t`Erase my data`} back="/account" overlap={false}>
      <SectionTitle title={t`What is erased`} />
      <Panel>
        <AppText>{t`Your profile, characters, settings and feedback, and your private conversations, for both sides. You are signed out and cannot sign in again. This cannot be undone.`}</AppText>
      </Panel>
      <SectionTitle title={t`What stays`} />
      <Panel>
        <AppText>
          {t`Your chat messages and forum posts stay, under the name “Deleted member”. Your accounts on the website and in the game are separate: ask for their erasure there.`}
        </AppText>
      </Panel>
      <ErasureRequestCard />
    </Page>
  );
}
