import { t } from '@lingui/core/macro';
import type { Community } from '@rpg/contract/community';

const present = <Link extends { url?: string | null }>(links: readonly Link[]) =>
  links.filter((link): link is Link & { url: string } => !!link.url);

export const brandLinks = ({ links }: Community) =>
  present([
    { label: t`Website`, icon: 'globe', url: links.website },
    { label: t`Discord`, icon: 'chatbubble-ellipses', url: links.discord },
    { label: t`Shop`, icon: 'cart', url: links.shop },
  ] as const);

export const legalLinks = ({ termsUrl, privacyUrl }: Community) =>
  present([
    { label: t`Terms of use`, icon: 'newspaper', url: termsUrl },
    { label: t`Privacy policy`, icon: 'shield', url: privacyUrl },
  ] as const);
