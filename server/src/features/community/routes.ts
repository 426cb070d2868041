import { readCommunity } from '@rpg/contract/community';

import type { Feature } from '../access/api';

export const communityRoutes: Feature = (api, { settings }) => {
  api.http(readCommunity, () => {
    const { name, currency, termsUrl = null, privacyUrl = null } = settings.current;
    return { name, currency, termsUrl, privacyUrl };
  });
};
