import type { GlyphName } from '@/components/ui/Glyph';

type FilledIcon<Name = GlyphName> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface Section {
  /** Its file in the drawer's route group. */
  route: string;
  label: string;
  icon: FilledIcon;
}

interface SectionGroup {
  title: string;
  adminOnly?: boolean;
  sections: Section[];
}

export const SECTION_GROUPS: SectionGroup[] = [
  {
    title: 'Community',
    sections: [
      { route: 'index', label: 'Home', icon: 'home' },
      { route: 'chat', label: 'Chatbox', icon: 'chatbubbles' },
      { route: 'messages', label: 'Private messages', icon: 'mail' },
      { route: 'forum', label: 'Forum', icon: 'library' },
      { route: 'recent', label: 'Recent posts', icon: 'time' },
      { route: 'radio', label: 'Radio', icon: 'radio' },
    ],
  },
  {
    title: 'Admin',
    adminOnly: true,
    sections: [
      { route: 'admin', label: 'Admin panel', icon: 'shield-checkmark' },
      { route: 'admin-chat', label: 'Admin chatbox', icon: 'chatbox-ellipses' },
    ],
  },
  {
    title: 'Game',
    sections: [
      { route: 'characters', label: 'Characters', icon: 'id-card' },
      { route: 'server', label: 'Server data', icon: 'server' },
      { route: 'vehicles', label: 'Vehicle repair helper', icon: 'construct' },
      { route: 'admins', label: 'Admin list', icon: 'people' },
    ],
  },
  {
    title: 'Help',
    sections: [
      { route: 'rules', label: 'Rules', icon: 'document-text' },
      { route: 'guide', label: 'Quick guide', icon: 'compass' },
      { route: 'changes', label: 'Version changes', icon: 'sparkles' },
      { route: 'contact', label: 'Contact', icon: 'bug' },
    ],
  },
  {
    title: 'Account',
    sections: [
      { route: 'account', label: 'User data', icon: 'person-circle' },
      { route: 'notifications', label: 'Notification settings', icon: 'notifications' },
      { route: 'ignored', label: 'Ignored members', icon: 'eye-off' },
    ],
  },
];

export const isAdminSection = (route: string): boolean =>
  SECTION_GROUPS.some(
    ({ adminOnly, sections }) => adminOnly && sections.some((section) => section.route === route),
  );
