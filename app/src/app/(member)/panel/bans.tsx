import { t } from '@lingui/core/macro';

import { BanRow } from '@/components/bans/BanRow';
import { ListPage } from '@/components/ui/ListPage';
import { useBansInForce } from '@/lib/bans/queries';
import { itemsOf } from '@/lib/query/options';

export default function BansScreen() {
  const query = useBansInForce();
  return (
    <ListPage
      title={t`Bans from the app`}
      back="/admin"
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(ban) => <BanRow ban={ban} named />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: t`Nobody is banned from the app`,
        hint: t`To ban a member, tap their name in the chatbox or the forum.`,
      }}
    />
  );
}
