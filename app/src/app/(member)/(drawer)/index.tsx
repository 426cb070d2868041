import { Page } from '@/components/ui/Page';
import { useCommunity } from '@/lib/community/use-community';
import { useMe } from '@/lib/session/use-me';

export default function HomeScreen() {
  const { username } = useMe();
  return (
    <Page title={useCommunity().name} subtitle={`Signed in as ${username}`}>
      {null}
    </Page>
  );
}
