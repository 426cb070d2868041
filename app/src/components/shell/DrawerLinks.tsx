import { t } from '@lingui/core/macro';

import { LanguageButton } from '@/components/community/LanguageButton';
import { brandLinks, legalLinks } from '@/lib/community/links';
import { useCommunity } from '@/lib/community/use-community';
import { openLink } from '@/lib/open-link';

import { DrawerRow } from './DrawerRow';

/** The drawer's rows that open no screen of the app. */
export function DrawerLinks() {
  const community = useCommunity();
  return (
    <>
      <LanguageButton>
        {(open) => <DrawerRow label={t`Language`} icon="language" onPress={open} />}
      </LanguageButton>
      {[...brandLinks(community), ...legalLinks(community)].map(({ label, icon, url }) => (
        <DrawerRow key={icon} label={label} icon={icon} onPress={() => openLink(url)} />
      ))}
    </>
  );
}
