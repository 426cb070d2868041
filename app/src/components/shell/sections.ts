import { msg } from '@lingui/core/macro';
import type { MessageDescriptor } from '@lingui/core';
import type { Requirement } from '@rpg/contract/groups';

import type { GlyphName } from '@/components/ui/Glyph';

type FilledIcon<Name = GlyphName> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface Section {
  /** Its file in the drawer's route group. */
  route: string;
  label: MessageDescriptor;
  icon: FilledIcon;
  /** The chatbox that it shows. */
  channel?: string;
}

interface SectionGroup {
  title: MessageDescriptor;
  access?: Requirement;
  sections: Section[];
}

export const SECTION_GROUPS: SectionGroup[] = [
  {
    title: msg`Community`,
    sections: [
      { route: 'index', label: msg`Home`, icon: 'home' },
      { route: 'chat', label: msg`Chatbox`, icon: 'chatbubbles', channel: 'public' },
      { route: 'messages', label: msg`Private messages`, icon: 'mail' },
      { route: 'forum', label: msg`Forum`, icon: 'library' },
      { route: 'recent', label: msg`Recent posts`, icon: 'time' },
      { route: 'latest', label: msg`Latest notifications`, icon: 'notifications' },
      { route: 'radio', label: msg`Radio`, icon: 'radio' },
    ],
  },
  {
    title: msg`Admin`,
    access: 'staff',
    sections: [
      { route: 'admin', label: msg`Admin panel`, icon: 'shield-checkmark' },
      {
        route: 'admin-chat',
        label: msg`Admin chatbox`,
        icon: 'chatbox-ellipses',
        channel: 'admin',
      },
    ],
  },
  {
    title: msg`Game`,
    sections: [
      { route: 'characters', label: msg`Characters`, icon: 'id-card' },
      { route: 'server', label: msg`Server data`, icon: 'server' },
      { route: 'vehicles', label: msg`Vehicle repair helper`, icon: 'construct' },
      { route: 'admins', label: msg`Admin list`, icon: 'people' },
    ],
  },
  {
    title: msg`Help`,
    sections: [
      { route: 'rules', label: msg`Rules`, icon: 'document-text' },
      { route: 'guide', label: msg`Quick guide`, icon: 'compass' },
      { route: 'changes', label: msg`Version changes`, icon: 'sparkles' },
      { route: 'contact', label: msg`Contact`, icon: 'bug' },
    ],
  },
  {
    title: msg`Account`,
    sections: [
      { route: 'account', label: msg`User data`, icon: 'person-circle' },
      { route: 'notifications', label: msg`Notification settings`, icon: 'options' },
      { route: 'ignored', label: msg`Ignored members`, icon: 'eye-off' },
    ],
  },
];

export const sectionAccess = (route: string): Requirement =>
  SECTION_GROUPS.find(({ sections }) => sections.some((section) => section.route === route))
    ?.access ?? 'member';
