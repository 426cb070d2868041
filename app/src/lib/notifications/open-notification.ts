import { type Href, router } from 'expo-router';

import { isWebLink, openLink } from '../open-link';

export function openNotificationLink(link: string): void {
  if (isWebLink(link)) openLink(link);
  else router.navigate(link as Href);
}
