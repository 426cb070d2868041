import { t } from '@lingui/core/macro';
import type { PageKey } from '@rpg/contract/pages';

import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { formatDate } from '@/lib/format/time';
import { useInfoPage } from '@/lib/pages/use-pages';

import { MarkdownText } from './MarkdownText';

export function InfoPageView({ page, title }: { page: PageKey; title: string }) {
  const query = useInfoPage(page);
  const date = formatDate(query.data?.updatedAt);
  return (
    <Page title={title} subtitle={query.data && t`Updated ${date}`} onRefresh={query.refetch}>
      <QueryView
        query={query}
        isEmpty={({ body }) => body === ''}
        empty={{
          icon: 'document-text-outline',
          title: t`Nothing here yet`,
          hint: t`The team has not written this page. Check back later.`,
        }}
      >
        {({ body }) => (
          <Panel>
            <MarkdownText text={body} />
          </Panel>
        )}
      </QueryView>
    </Page>
  );
}
