import { msg, t } from '@lingui/core/macro';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { PickerField } from '@/components/ui/PickerField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { describeDevice } from '@/lib/feedback/device-info';
import type { ContactForm } from '@/lib/feedback/use-contact-form';
import { space } from '@/theme/tokens';

const types = () =>
  [
    { value: 'bug', label: t`Bug` },
    { value: 'idea', label: t`Idea` },
  ] as const;

const PROMPTS = {
  bug: msg`What did you do, and what went wrong?`,
  idea: msg`What would you like, and why?`,
};

export function ContactFields({ form: { values, edit, errors } }: { form: ContactForm }) {
  return (
    <>
      <Panel style={styles.fields}>
        <PickerField
          label={t`Type`}
          options={types()}
          value={values.type}
          onChange={(type) => edit({ type })}
        />
        <Field
          label={t`Subject`}
          value={values.subject}
          onChangeText={(subject) => edit({ subject })}
          limit={TEXT_LIMITS.feedbackSubject}
          error={errors.subject}
        />
        <Field
          label={t`Text`}
          placeholder={t(PROMPTS[values.type])}
          value={values.text}
          onChangeText={(text) => edit({ text })}
          limit={TEXT_LIMITS.feedbackText}
          error={errors.text}
          multiline
        />
      </Panel>
      <Panel rows>
        <SwitchRow
          icon="phone-portrait-outline"
          label={t`Attach device info`}
          hint={describeDevice()}
          value={values.attachDevice}
          onChange={(attachDevice) => edit({ attachDevice })}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
