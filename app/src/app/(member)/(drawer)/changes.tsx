import { t } from '@lingui/core/macro';

import { InfoPageView } from '@/components/pages/InfoPageView';

export default function ChangesScreen() {
  return <InfoPageView page="changelog" title={t`Version changes`} />;
}
