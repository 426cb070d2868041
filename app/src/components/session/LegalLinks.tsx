import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useCommunity } from '@/lib/community/use-community';
import { openLink } from '@/lib/open-link';
import { space } from '@/theme/tokens';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useCommunity();
  const link = (label: string, url: string | null) =>
    !!url && (
      <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
        <AppText variant="small" tone="accent" bold>
          {label}
        </AppText>
      </Touchable>
    );
  return (
    <View style={styles.links}>
      {link(t`Terms of use`, termsUrl)}
      {link(t`Privacy policy`, privacyUrl)}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: space.md },
});
