import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { MemberPicker } from '@/components/admin/MemberPicker';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { PillButton } from '@/components/ui/PillButton';
import type { PushForm } from '@/lib/pushes/use-push-form';

const TARGET_LABELS = { user: msg`One member`, global: msg`Everyone` };

export function TargetFields({ form }: { form: PushForm }) {
  const { values, targets, edit, errors, memberOptedOut } = form;
  const name = values.memberName;
  const [picking, setPicking] = useState(false);
  return (
    <>
      {targets.length > 1 && (
        <PickerField
          label={t`Send to`}
          options={targets.map((value) => ({ value, label: t(TARGET_LABELS[value]) }))}
          value={values.target}
          onChange={(target) => edit({ target })}
        />
      )}
      {form.choosesMember ? (
        <PillButton
          variant="secondary"
          icon={values.memberId ? 'person-outline' : 'search-outline'}
          label={values.memberId ? t`To ${name}` : t`Choose a member`}
          onPress={() => setPicking(true)}
        />
      ) : (
        targets.length === 1 && (
          <AppText variant="heading">
            {values.target === 'user' ? t`To ${name}` : t`To everyone`}
          </AppText>
        )
      )}
      {!!errors.member && <Notice tone="danger" message={errors.member} />}
      {memberOptedOut && (
        <Notice
          tone="warning"
          message={t`${name} has turned push messages off and will not get this. Write a private message instead.`}
        />
      )}
      <MemberPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id, name }) => edit({ memberId: id, memberName: name })}
      />
    </>
  );
}
