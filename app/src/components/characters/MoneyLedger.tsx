import { useMoneySteps } from '@/lib/characters/use-characters';

import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { PillButton } from '../ui/PillButton';
import { QueryView } from '../ui/QueryView';
import { MoneyStepRow } from './MoneyStepRow';

export function MoneyLedger({ characterId, whole }: { characterId: string; whole: boolean }) {
  const { query, steps } = useMoneySteps(characterId, whole);
  return (
    <QueryView query={query} compact>
      {() => (
        <Panel rows label="Money changes">
          {steps.length === 0 && (
            <EmptyState compact icon="cash-outline" title="No changes of money" />
          )}
          {steps.map((step) => (
            <MoneyStepRow key={step.to} step={step} />
          ))}
          {query.hasNextPage && (
            <PillButton
              variant="quiet"
              label={query.isFetchNextPageError ? 'Could not load. Try again' : 'Show older'}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </Panel>
      )}
    </QueryView>
  );
}
