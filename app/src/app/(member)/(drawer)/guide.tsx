import { t } from '@lingui/core/macro';

import { InfoPageView } from '@/components/pages/InfoPageView';

export default function GuideScreen() {
  return <InfoPageView page="guide" title={t`Quick guide`} />;
}
