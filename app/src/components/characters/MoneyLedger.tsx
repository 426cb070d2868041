import { t } from '@lingui/core/macro';

import { MoreButton } from '@/components/ui/MoreButton';
import { useMoneySteps } from '@/lib/characters/use-characters';

import { Panel } from '../ui/Panel';
import { QueryView } from '../ui/QueryView';
import { MoneyStepRow } from './MoneyStepRow';

export function MoneyLedger({ characterId, whole }: { characterId: string; whole: boolean }) {
  const { query, steps } = useMoneySteps(characterId, whole);
  return (
    <QueryView
      query={query}
      compact
      isEmpty={() => steps.length === 0}
      empty={{ icon: 'cash-outline', title: t`No changes of money` }}
    >
      {() => (
        <Panel rows label={t`Money changes`}>
          {steps.map((step) => (
            <MoneyStepRow key={step.to} step={step} />
          ))}
          {query.hasNextPage && <MoreButton query={query} />}
        </Panel>
      )}
    </QueryView>
  );
}
