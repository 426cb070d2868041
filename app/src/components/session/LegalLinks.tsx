import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { legalLinks } from '@/lib/community/links';
import { useCommunity } from '@/lib/community/use-community';
import { openLink } from '@/lib/open-link';
import { space } from '@/theme/tokens';

export function LegalLinks() {
  return (
    <View style={styles.links}>
      {legalLinks(useCommunity()).map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => openLink(url)} style={styles.link}>
          <AppText variant="small" tone="accent" bold>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: space.md },
});
