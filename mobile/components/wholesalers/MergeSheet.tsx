import { mergedWholesaler, type Wholesaler } from '@flower/domain/wholesalers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WholesalerPicker } from '@/components/receipts/WholesalerPicker';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import type { ListedWholesaler } from '@/hooks/wholesalers/useWholesalerDirectory';
import { useMergeWholesaler, useWholesaler } from '@/hooks/wholesalers/useWholesalers';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { wholesalerLabel } from './wholesalerLabel';
import { WholesalerCard } from './WholesalerCard';

interface Props {
  from: Wholesaler;
  onMerged: () => void;
  onClose: () => void;
}

function preview(from: Wholesaler, into: Wholesaler | undefined): { kept?: Wholesaler; refusal?: unknown } {
  try {
    return { kept: into && mergedWholesaler(from, into) };
  } catch (refusal) {
    return { refusal };
  }
}

export function MergeSheet({ from, onMerged, onClose }: Props): ReactElement {
  const { t } = useTranslation(['wholesalers', 'common']);
  const [picking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<ListedWholesaler | null>(null);
  const into = useWholesaler(chosen?.id);
  const merge = useMergeWholesaler(from.id);
  const { kept, refusal = into.error } = preview(from, into.data);

  async function confirm(): Promise<void> {
    const { name } = await merge.mutateAsync(kept!.id);
    onMerged();
    showToast(t('merge.done', { name }), 'good');
  }

  return (
    <ConfirmSheet
      visible
      danger
      title={t('merge.title')}
      message={t('merge.explanation', { name: wholesalerLabel(from) })}
      confirmLabel={t('merge.confirm')}
      disabled={!kept}
      onConfirm={confirm}
      onClose={onClose}
    >
      <PickerField
        label={t('merge.into')}
        text={chosen ? wholesalerLabel(chosen) : t('common:choose')}
        error={refusal ? errorMessage(refusal) : undefined}
        onPress={() => setPicking(true)}
      />
      {kept && (
        <Field label={t('merge.result')}>
          <WholesalerCard wholesaler={kept} />
        </Field>
      )}
      <WholesalerPicker
        visible={picking}
        includeInactive
        except={from.id}
        value={chosen?.id}
        onChange={setChosen}
        onClose={() => setPicking(false)}
      />
    </ConfirmSheet>
  );
}
