import { t } from '@lingui/core/macro';
import { cleanText, TEXT_LIMITS } from '@rpg/contract/text';
import { StyleSheet } from 'react-native';

import { NoticeCard } from '@/components/notifications/NoticeCard';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { PushForm } from '@/lib/pushes/use-push-form';
import { space } from '@/theme/tokens';

import { TargetFields } from './TargetFields';

export function PushFields({ form }: { form: PushForm }) {
  const { values, edit, errors } = form;
  return (
    <>
      <Panel style={styles.fields}>
        <TargetFields form={form} />
        <Field
          label={t`Title`}
          value={values.title}
          onChangeText={(title) => edit({ title })}
          limit={TEXT_LIMITS.pushTitle}
          error={errors.title}
        />
        <Field
          label={t`Message`}
          value={values.body}
          onChangeText={(body) => edit({ body })}
          limit={TEXT_LIMITS.pushBody}
          error={errors.body}
          multiline
        />
      </Panel>
      <SectionTitle title={t`Preview`} />
      <NoticeCard
        kind="push"
        title={cleanText(values.title) || t`Your title`}
        body={cleanText(values.body) || t`Your message, as members will read it.`}
        when={t`now`}
      />
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
