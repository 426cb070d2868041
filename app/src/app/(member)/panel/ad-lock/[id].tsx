import { t } from '@lingui/core/macro';

import { MemberAdLock } from '@/components/ads/MemberAdLock';
import { Page } from '@/components/ui/Page';
import { useMemberLock } from '@/lib/ads/use-lock-admin';
import { useRouteParams } from '@/lib/use-route-params';

/** For staff who hold `ads` without `members`, and so cannot open the member's own page. */
export default function AdLockRoute() {
  const { id } = useRouteParams<{ id: string }>();
  const { data, refetch } = useMemberLock(id);
  return (
    <Page
      title={data?.username ?? t`Member`}
      back="/panel/ad-locks"
      overlap={false}
      onRefresh={refetch}
    >
      <MemberAdLock userId={id} />
    </Page>
  );
}
