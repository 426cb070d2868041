import { InfoPageView } from '@/components/pages/InfoPageView';

export default function RulesScreen() {
  return <InfoPageView page="rules" title="Rules" />;
}
