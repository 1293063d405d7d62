import { mergedStall, type Wholesaler } from '@flower/domain/wholesalers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StallPicker } from '@/components/receipts/StallPicker';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import type { Stall } from '@/hooks/wholesalers/useStallDirectory';
import { useMergeWholesaler, useWholesaler } from '@/hooks/wholesalers/useWholesalers';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { stallLabel } from './stallLabel';
import { WholesalerCard } from './WholesalerCard';

interface Props {
  from: Wholesaler;
  onMerged: () => void;
  onClose: () => void;
}

function preview(from: Wholesaler, into: Wholesaler | undefined): { kept?: Wholesaler; refusal?: unknown } {
  try {
    return { kept: into && mergedStall(from, into) };
  } catch (refusal) {
    return { refusal };
  }
}

export function MergeSheet({ from, onMerged, onClose }: Props): ReactElement {
  const { t } = useTranslation(['wholesalers', 'common']);
  const [picking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<Stall | null>(null);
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
      message={t('merge.explanation', { name: stallLabel(from) })}
      confirmLabel={t('merge.confirm')}
      disabled={!kept}
      onConfirm={confirm}
      onClose={onClose}
    >
      <PickerField
        label={t('merge.into')}
        text={chosen ? stallLabel(chosen) : t('common:choose')}
        error={refusal ? errorMessage(refusal) : undefined}
        onPress={() => setPicking(true)}
      />
      {kept && (
        <Field label={t('merge.result')}>
          <WholesalerCard stall={kept} />
        </Field>
      )}
      <StallPicker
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
