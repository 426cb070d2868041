import { InfoPageView } from '@/components/pages/InfoPageView';

export default function GuideScreen() {
  return <InfoPageView page="guide" title="Quick guide" />;
}
