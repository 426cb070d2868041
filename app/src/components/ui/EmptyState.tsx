import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/palette';
import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { IconSquare } from './IconSquare';
import { Panel } from './Panel';
import { PillButton, type LabelledAction } from './PillButton';

export interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: LabelledAction;
  /** For one part of a screen that has others. */
  compact?: boolean;
}

export function EmptyState({ icon, title, hint, tone, action, compact }: EmptyStateProps) {
  return (
    <Panel style={[styles.box, !compact && styles.roomy]}>
      <IconSquare icon={icon} tone={tone} size={compact ? 44 : 64} round />
      <AppText variant="heading" center style={styles.apart}>
        {title}
      </AppText>
      {!!hint && (
        <AppText variant="small" tone="muted" center>
          {hint}
        </AppText>
      )}
      {action && <PillButton {...action} variant="secondary" style={styles.apart} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.xs },
  roomy: { paddingVertical: space.xxl, paddingHorizontal: space.xl },
  apart: { marginTop: space.sm },
});
