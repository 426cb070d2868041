import { useSections } from '@/lib/characters/use-characters';

import { QueryView } from '../ui/QueryView';
import { SectionCard } from './SectionCard';

interface CharacterSectionsProps {
  characterId: string;
  forStaff: boolean;
}

export function CharacterSections({ characterId, forStaff }: CharacterSectionsProps) {
  const query = useSections(characterId, forStaff);
  return (
    <QueryView query={query} compact>
      {({ items }) =>
        items.map((section) => (
          <SectionCard key={section.id} section={section} onRetry={query.refetch} />
        ))
      }
    </QueryView>
  );
}
