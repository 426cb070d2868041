import { BanNotice } from '@/components/session/BanNotice';
import { useSession } from '@/lib/session/use-session';

export default function BannedScreen() {
  const session = useSession();
  return session.status === 'banned' && <BanNotice ban={session.ban} />;
}
