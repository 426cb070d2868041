import { useState } from 'react';

import { MemberPicker } from '@/components/admin/MemberPicker';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { PillButton } from '@/components/ui/PillButton';
import type { PushForm } from '@/lib/pushes/use-push-form';

const TARGETS = [
  { value: 'user', label: 'One member' },
  { value: 'global', label: 'Everyone' },
] as const;

export function TargetFields({ form }: { form: PushForm }) {
  const { values, edit, problems, memberOptedOut } = form;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label="Send to"
        options={TARGETS}
        value={values.target}
        onChange={(target) => edit({ target })}
      />
      {values.target === 'user' && (
        <PillButton
          variant="secondary"
          icon={values.memberId ? 'person-outline' : 'search-outline'}
          label={values.memberId ? `To ${values.memberName}` : 'Choose a member'}
          onPress={() => setPicking(true)}
        />
      )}
      {!!problems?.member && <Notice tone="danger" message={problems.member} />}
      {memberOptedOut && (
        <Notice
          tone="warning"
          message={`${values.memberName} has turned push messages off and will not get this. Write a private message instead.`}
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
