import { ThreadView } from '@/components/forum/thread/ThreadView';
import type { ThreadAddress } from '@/lib/forum/places';
import { useRouteParams } from '@/lib/use-route-params';

export default function ThreadScreen() {
  const { id, ...address } = useRouteParams<{ id: string } & ThreadAddress>();
  return <ThreadView key={id} id={id} address={address} />;
}
