import { t } from '@lingui/core/macro';
import type { Report } from '@rpg/contract/reports';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatMoment } from '@/lib/format/time';
import { wordsFor } from '@/lib/moderation/labels';
import { useResolutionForm } from '@/lib/moderation/use-sanction-forms';
import { space } from '@/theme/tokens';

import { MuteFields } from './MuteFields';
import { BulkRemovalPeriod } from './BulkRemovalPeriod';

interface ResolutionSheetProps {
  report: Report;
  onClose: () => void;
}

export function ResolutionSheet({ report, onClose }: ResolutionSheetProps) {
  const { author, content } = report;
  const form = useResolutionForm(report, onClose);
  const { values, edit, kind, preview } = form;
  const { name } = author;
  const words = wordsFor(kind);
  const counted = preview.data && words.visibleCount(preview.data.count);

  return (
    <Sheet visible onClose={onClose} title={t`Deal with ${name}`}>
      <Panel rows>
        {content?.hidden === false && (
          <SwitchRow
            icon="eye-off-outline"
            label={words.hideThis}
            value={values.hide}
            onChange={(on) => edit({ hide: on })}
          />
        )}
        <SwitchRow
          icon="layers-outline"
          label={words.hideTheirRecent}
          hint={counted ?? (preview.isError ? t`Could not count them` : t`Counting…`)}
          value={values.bulkRemoval}
          onChange={(bulkRemoval) => edit({ bulkRemoval })}
        />
        {values.bulkRemoval && (
          <View style={styles.choices}>
            <BulkRemovalPeriod hours={values.hours} onChange={(hours) => edit({ hours })} />
          </View>
        )}
        <SwitchRow
          icon="volume-mute-outline"
          label={t`Mute them`}
          hint={muteHint(author)}
          value={values.mute && author.canBeMuted}
          disabled={!author.canBeMuted}
          onChange={(mute) => edit({ mute })}
        />
        {values.mute && author.canBeMuted && (
          <View style={styles.choices}>
            <MuteFields {...form} mutedUntil={author.mutedUntil} />
          </View>
        )}
      </Panel>
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <PillButton
        variant="danger"
        label={t`Apply and close report`}
        disabled={!form.ready}
        busy={form.sending}
        onPress={form.send}
      />
    </Sheet>
  );
}

function muteHint({ canBeMuted, mutedUntil }: Report['author']): string | undefined {
  if (!canBeMuted) return t`You cannot mute this member`;
  const until = formatMoment(mutedUntil);
  return mutedUntil ? t`Already muted until ${until}` : undefined;
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.lg, gap: space.sm },
});
