import { t } from '@lingui/core/macro';
import type { Ad } from '@rpg/contract/ads';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { reportAd } from '@/lib/ads/report';
import { space } from '@/theme/tokens';

export function ReportAd({ ad }: { ad: Ad }) {
  // The slot may move on to another ad while the sheet is open.
  const [reported, setReported] = useState(ad);
  const [choosing, setChoosing] = useState(false);
  const reasons = [
    t`It is offensive`,
    t`It is not suitable for my age`,
    t`It is misleading or a scam`,
  ];
  const open = () => {
    setReported(ad);
    setChoosing(true);
  };
  return (
    <>
      <Touchable onPress={open} style={styles.button}>
        <AppText variant="tiny" tone="accent" bold chrome>
          {t`Report this ad`}
        </AppText>
      </Touchable>
      <ActionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t`What is wrong with this ad?`}
        actions={reasons.map((label) => ({
          label,
          icon: 'flag-outline',
          onPress: () => reportAd(reported, label),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    paddingBottom: space.xs,
  },
});
