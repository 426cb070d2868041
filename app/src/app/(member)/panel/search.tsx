import { CharacterSearch } from '@/components/admin/CharacterSearch';
import { MemberSearch } from '@/components/admin/MemberSearch';
import { useCan } from '@/lib/session/use-me';

export default function SearchScreen() {
  return useCan('members') ? <MemberSearch /> : <CharacterSearch />;
}
