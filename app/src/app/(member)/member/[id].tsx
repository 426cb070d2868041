import { t } from '@lingui/core/macro';
import { isErased } from '@rpg/contract/user';
import { router } from 'expo-router';
import { useState } from 'react';

import { RecentPostRow } from '@/components/forum/lists/RecentPostRow';
import { MemberSheet } from '@/components/members/MemberSheet';
import { ProfileCard } from '@/components/members/ProfileCard';
import { ListPage } from '@/components/ui/ListPage';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { QueryState } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMemberPosts, useProfile } from '@/lib/forum/use-forum';
import { itemsOf } from '@/lib/query/options';
import { useMe } from '@/lib/session/use-me';
import { useNow } from '@/lib/use-now';
import { useRouteParams } from '@/lib/use-route-params';

export default function ProfileScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const me = useMe();
  const profile = useProfile(id);
  const posts = useMemberPosts(id);
  const now = useNow();
  const [menuOpen, setMenuOpen] = useState(false);

  if (!profile.data) {
    return (
      <Page title={t`Profile`} back="/forum">
        <QueryState query={profile}>{() => null}</QueryState>
      </Page>
    );
  }
  const { username: name } = profile.data;
  const isSomeoneElse = id !== me.id && !isErased(name);
  const write = () => router.push({ pathname: '/conversation/new', params: { to: name } });
  return (
    <>
      <ListPage
        title={t`Profile`}
        back="/forum"
        action={
          isSomeoneElse
            ? {
                icon: 'ellipsis-vertical',
                label: t`Options for ${name}`,
                onPress: () => setMenuOpen(true),
              }
            : undefined
        }
        header={
          <>
            <ProfileCard profile={profile.data} />
            <SectionTitle title={t`Posts`} />
          </>
        }
        query={posts}
        items={itemsOf(posts.data)}
        keyOf={(post) => post.id}
        renderItem={(post) => <RecentPostRow withoutAuthor post={post} now={now} />}
        empty={{ icon: 'newspaper-outline', title: t`No posts to show`, compact: true }}
        footer={
          isSomeoneElse && (
            <PillButton label={t`Send a message`} icon="mail-outline" onPress={write} />
          )
        }
      />
      <MemberSheet
        onProfile
        member={menuOpen ? { id, name } : null}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}
