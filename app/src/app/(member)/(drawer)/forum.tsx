import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { AdSlot } from '@/components/ads/AdSlot';
import { CategoryRow } from '@/components/forum/CategoryRow';
import { ListPage } from '@/components/ui/ListPage';
import { categoryLink } from '@/lib/forum/places';
import { useCategories } from '@/lib/forum/use-forum';

export default function ForumScreen() {
  const categories = useCategories();
  return (
    <ListPage
      title={t`Forum`}
      query={categories}
      items={categories.data?.items}
      keyOf={({ id }) => id}
      renderItem={(category) => (
        <CategoryRow category={category} onOpen={() => router.push(categoryLink(category.id))} />
      )}
      empty={{
        icon: 'albums-outline',
        title: t`No categories yet`,
        hint: t`The team has not opened the forum. Check back later.`,
      }}
      trailer={<AdSlot />}
    />
  );
}
