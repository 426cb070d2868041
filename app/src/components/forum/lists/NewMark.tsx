import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { themedStyles } from '@/theme/themed-styles';
import { radius } from '@/theme/tokens';

export const NewMark = () => <View role="img" aria-label={t`Unread`} style={useStyles().dot} />;

const useStyles = themedStyles((palette) => ({
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
