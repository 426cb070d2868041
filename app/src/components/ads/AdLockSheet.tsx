import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { IconSquare } from '@/components/ui/IconSquare';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useCheckAgain } from '@/lib/ads/use-check-again';
import { useMe } from '@/lib/session/use-me';

interface AdLockSheetProps {
  visible: boolean;
  onClose: () => void;
}

const causes = (): { icon: GlyphName; title: string; advice: string }[] => [
  {
    icon: 'extension-puzzle-outline',
    title: t`A blocker app or extension`,
    advice: t`Pause it for this community, on each of your devices.`,
  },
  {
    icon: 'globe-outline',
    title: t`Private DNS`,
    advice: Platform.select({
      android: t`In Settings, under Network, set Private DNS to Automatic.`,
      ios: t`In Settings, under General, VPN & Device Management, set DNS to Automatic.`,
      default: t`Turn off filtering DNS in your browser, system or router.`,
    }),
  },
  { icon: 'shield-outline', title: t`A VPN`, advice: t`Turn off its ad filter, or disconnect it.` },
  {
    icon: 'business-outline',
    title: t`A school or work network`,
    advice: t`Try mobile data, or ask the admins for an exemption.`,
  },
];

function Explanation({ onClose }: Pick<AdLockSheetProps, 'onClose'>) {
  const { adLocked } = useMe();
  const { check, checking, problem } = useCheckAgain(onClose);
  const contact = () => {
    onClose();
    router.navigate('/contact');
  };
  return (
    <>
      <AppText variant="small" tone="muted">
        {adLocked
          ? t`Ads pay for this community, and something stopped ours from loading. You can still read everything, and your drafts are kept. The likely causes:`
          : t`Ads pay for this community, and something stopped ours from loading. The likely causes:`}
      </AppText>
      <Panel rows>
        {causes().map(({ icon, title, advice }) => (
          <CardRow
            plain
            key={title}
            leading={<IconSquare icon={icon} />}
            title={title}
            subtitle={advice}
          />
        ))}
      </Panel>
      {problem && <Notice tone="warning" message={problem} />}
      <PillButton label={t`Check again`} icon="refresh-outline" busy={checking} onPress={check} />
      <PillButton label={t`Contact the admins`} variant="quiet" onPress={contact} />
    </>
  );
}

export function AdLockSheet({ visible, onClose }: AdLockSheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose} title={t`An ad blocker was detected`}>
      <Explanation onClose={onClose} />
    </Sheet>
  );
}
