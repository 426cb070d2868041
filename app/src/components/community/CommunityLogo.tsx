import { Image } from 'expo-image';

import { serverUrl } from '@/lib/api/build-settings';
import { useCommunity } from '@/lib/community/use-community';

/** Draws nothing without a logo. The community's name is always beside it, so it has no label. */
export function CommunityLogo({ size }: { size: number }) {
  const { logoPath } = useCommunity();
  if (!logoPath) return null;
  return (
    <Image
      source={{ uri: serverUrl() + logoPath }}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
