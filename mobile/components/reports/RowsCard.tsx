import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';

const FOLD_AFTER = 12;

interface Props {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** Figure rows. A long run of them starts folded. */
  children: ReactElement[];
}

export function RowsCard({ children: rows, ...heading }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && rows.length > FOLD_AFTER;
  return (
    <Card {...heading} className="pb-1">
      <View>
        {folded ? rows.slice(0, FOLD_AFTER) : rows}
        {folded && (
          <Button variant="quiet" label={t('showAll', { number: rows.length })} onPress={() => setUnfolded(true)} />
        )}
      </View>
    </Card>
  );
}
