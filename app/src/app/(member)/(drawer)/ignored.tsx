import { t } from '@lingui/core/macro';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { ListPage } from '@/components/ui/ListPage';
import { PillButton } from '@/components/ui/PillButton';
import { setIgnored, useIgnored } from '@/lib/ignores/use-ignored';

export default function IgnoredScreen() {
  const ignored = useIgnored();
  return (
    <ListPage
      title={t`Ignored members`}
      subtitle={t`They cannot message you`}
      query={ignored}
      items={ignored.data?.items}
      keyOf={({ userId }) => userId}
      renderItem={(member) => (
        <CardRow
          leading={<Initial name={member.username} />}
          title={member.username}
          trailing={
            <PillButton
              variant="quiet"
              label={t`Stop ignoring`}
              onPress={() => void setIgnored(member, false)}
            />
          }
        />
      )}
      empty={{
        icon: 'eye-off-outline',
        title: t`You are not ignoring anyone`,
        hint: t`To ignore a member, tap their name in the chatbox or the forum.`,
      }}
    />
  );
}
