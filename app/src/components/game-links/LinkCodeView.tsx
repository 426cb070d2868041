import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { copyText } from '@/lib/clipboard';
import { formatTime } from '@/lib/format/time';
import type { LinkCode } from '@/lib/game-links/use-link-code';
import { themedStyles } from '@/theme/themed-styles';
import { MONOSPACE, radius, space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';

export function LinkCodeView({ command, code }: { command: string; code: LinkCode }) {
  const styles = useStyles();
  const { issued, expired, error, issue } = code;
  if (error) return <ErrorState error={error} onRetry={issue} compact />;
  if (!issued) return <LoadingState compact />;
  if (expired) {
    return (
      <>
        <Notice tone="warning" message={t`This code has expired.`} />
        <PillButton label={t`Get a new code`} icon="refresh" onPress={issue} />
      </>
    );
  }

  const end = formatTime(issued.expiresAt);
  return (
    <>
      <AppText tone="muted">{t`Join the game, and type this in its chat:`}</AppText>
      <View style={styles.box}>
        <AppText variant="display" center selectable testID="link-code" style={styles.code}>
          {command} {issued.code}
        </AppText>
      </View>
      <AppText variant="small" tone="muted" center>
        {t`It works once, until ${end}. Keep it to yourself, and never type a code that someone else gives you.`}
      </AppText>
      <PillButton
        variant="secondary"
        icon="copy-outline"
        label={t`Copy`}
        onPress={() => void copyText(`${command} ${issued.code}`)}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: space.lg, borderRadius: radius.md, backgroundColor: palette.page },
  code: { fontFamily: MONOSPACE, writingDirection: 'ltr' },
}));
