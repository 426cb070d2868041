import { InfoPageView } from '@/components/pages/InfoPageView';

export default function ChangesScreen() {
  return <InfoPageView page="changelog" title="Version changes" />;
}
