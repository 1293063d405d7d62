import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { useOperators } from '@/hooks/account/useOperators';
import { NewOperatorSheet } from './NewOperatorSheet';
import { OperatorRow } from './OperatorRow';

export function OperatorsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const operators = useOperators();
  const [adding, setAdding] = useState(false);
  return (
    <Card icon="people-outline" title={t('operators.title')}>
      <QueryState query={operators}>
        {() => operators.items.map((operator) => <OperatorRow key={operator.id} operator={operator} />)}
      </QueryState>
      {operators.hasNextPage && <Button label={t('operators.more')} variant="quiet" onPress={operators.loadMore} />}
      <Button label={t('operators.add')} icon="add" variant="secondary" onPress={() => setAdding(true)} />
      {adding && <NewOperatorSheet onClose={() => setAdding(false)} />}
    </Card>
  );
}
