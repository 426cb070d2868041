import type { ReportCase } from '@rpg/contract/reports';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatMoment } from '@/lib/format/time';
import { countOf, HIDING_WORDS, SUBJECT_NOUNS } from '@/lib/moderation/labels';
import { useVerdictForm } from '@/lib/moderation/use-sanction-forms';
import { space } from '@/theme/tokens';

import { MuteFields } from './MuteFields';
import { SweepPeriod } from './SweepPeriod';

interface VerdictSheetProps {
  reportCase: ReportCase;
  onClose: () => void;
}

export function VerdictSheet({ reportCase, onClose }: VerdictSheetProps) {
  const { author, writing } = reportCase;
  const form = useVerdictForm(reportCase, onClose);
  const { values, edit, kind, preview } = form;
  const { hide } = HIDING_WORDS[kind];
  const noun = SUBJECT_NOUNS[kind];
  const counted = preview.data && `${countOf(preview.data.count, kind)} still visible`;

  return (
    <Sheet visible onClose={onClose} title={`Deal with ${author.name}`}>
      <View style={styles.switches}>
        {writing?.hidden === false && (
          <SwitchRow
            icon="eye-off-outline"
            label={`${hide} this ${noun}`}
            value={values.hide}
            onChange={(on) => edit({ hide: on })}
          />
        )}
        <SwitchRow
          icon="albums-outline"
          label={`${hide} their recent ${kind === 'chat' ? 'chat messages' : 'posts'}`}
          hint={counted ?? (preview.isError ? 'Could not count them' : 'Counting…')}
          value={values.sweep}
          onChange={(sweep) => edit({ sweep })}
        />
        {values.sweep && (
          <View style={styles.choices}>
            <SweepPeriod hours={values.hours} onChange={(hours) => edit({ hours })} />
          </View>
        )}
        <SwitchRow
          icon="volume-mute-outline"
          label="Mute them"
          hint={muteHint(author)}
          value={values.mute && author.canBeMuted}
          disabled={!author.canBeMuted}
          onChange={(mute) => edit({ mute })}
        />
        {values.mute && author.canBeMuted && (
          <View style={styles.choices}>
            <MuteFields {...form} />
          </View>
        )}
      </View>
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <PillButton
        variant="danger"
        label="Apply and close report"
        disabled={!form.ready}
        busy={form.sending}
        onPress={form.submit}
      />
    </Sheet>
  );
}

function muteHint({ canBeMuted, mutedUntil }: ReportCase['author']): string | undefined {
  if (!canBeMuted) return 'An admin cannot be muted';
  return mutedUntil ? `Replaces the mute until ${formatMoment(mutedUntil)}` : undefined;
}

const styles = StyleSheet.create({
  switches: { marginHorizontal: -space.lg },
  choices: { paddingHorizontal: space.lg, gap: space.sm },
});
