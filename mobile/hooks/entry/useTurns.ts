import type { ReceiptDetail } from '@flower/domain/receipts';
import type { Turn } from '@flower/domain/sheets';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';
import { api } from '@/utils/api/client';

const DEGREES = [0, 90, 180, 270] as const;

export interface Turns {
  /** In clockwise quarter turns. Undefined for a sheet that no operator has turned. */
  turnOf: (receipt: ReceiptDetail, url: string) => number | undefined;
  turn: (receipt: ReceiptDetail, url: string, quarters: number) => void;
}

/** Which way up operators read each sheet. Her turn shows at once, and reaches the server in the order that she made it. */
export function useTurns(): Turns {
  const { t } = useTranslation('entry');
  const [own, setOwn] = useState<ReceiptDetail['turns']>({});
  const { mutate } = useMutation({
    scope: { id: 'turns' },
    mutationFn: ({ id, ...turn }: Turn & { id: string }) => api.put(`/receipts/${id}/turn`, turn),
    onError: () => showToast(t('sheets.turnLost'), 'bad'),
  });
  return {
    turnOf({ turns }, url) {
      const degrees = own[url] ?? turns[url];
      return degrees && degrees / 90;
    },
    turn({ id }, photoUrl, quarters) {
      const degrees = DEGREES[quarters]!;
      setOwn({ ...own, [photoUrl]: degrees });
      mutate({ id, photoUrl, degrees });
    },
  };
}
