import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { brandLinks } from '@/lib/community/links';
import { useCommunity } from '@/lib/community/use-community';
import { openLink } from '@/lib/open-link';
import { usePalette } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

export function CommunityLinks() {
  const links = brandLinks(useCommunity());
  const { accent } = usePalette();
  if (links.length === 0) return null;
  return (
    <Panel rows>
      <View style={styles.links}>
        {links.map(({ label, icon, url }) => (
          <Touchable
            key={icon}
            role="link"
            aria-label={label}
            onPress={() => openLink(url)}
            style={styles.link}
          >
            <Glyph name={`${icon}-outline`} size={24} color={accent} />
            <AppText variant="small" tone="accent" bold center>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, minWidth: '33%', alignItems: 'center', gap: space.xs, padding: space.md },
});
