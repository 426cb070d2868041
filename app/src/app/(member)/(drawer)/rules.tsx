import { t } from '@lingui/core/macro';

import { InfoPageView } from '@/components/pages/InfoPageView';

export default function RulesScreen() {
  return <InfoPageView page="rules" title={t`Rules`} />;
}
