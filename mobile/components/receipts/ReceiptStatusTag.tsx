import { proofOf } from '@flower/domain/coverage';
import type { Receipt, ReceiptStatus } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/ui/StatusTag';

const LOOKS = {
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  refused: { tone: 'bad', icon: 'alert-circle-outline' },
  uploaded: { tone: 'waiting', icon: 'time-outline' },
  entered: { tone: 'good', icon: 'checkmark-circle-outline' },
  invoiced: { tone: 'neutral', icon: 'document-text-outline' },
  rejected: { tone: 'bad', icon: 'alert-circle-outline' },
  duplicate: { tone: 'neutral', icon: 'copy-outline' },
} as const;

const EVIDENCE_LOOKS = {
  invoiced: { tone: 'good', icon: 'document-text-outline' },
  waiting: { tone: 'neutral', icon: 'hourglass-outline' },
  card: { tone: 'good', icon: 'card-outline' },
  cash_receipt: { tone: 'good', icon: 'cash-outline' },
  none: { tone: 'bad', icon: 'alert-circle-outline' },
} as const;

interface Props {
  receipt: Partial<Pick<Receipt, 'duplicate' | 'coverage' | 'evidence'>> & {
    status: ReceiptStatus | 'uploading';
    capture?: { refusal: string | null };
  };
}

/** How far a receipt has come and, once it counts, the evidence behind it. */
export function ReceiptStatusTag({ receipt }: Props): ReactElement {
  const { t } = useTranslation(['receipts', 'reports']);
  const { status, duplicate, capture, coverage, evidence = 'none' } = receipt;
  if (coverage && !capture) {
    const kind = proofOf({ coverage, evidence });
    return <StatusTag {...EVIDENCE_LOOKS[kind]} label={t(`reports:coverage.tags.${kind}`)} />;
  }
  const shown = capture?.refusal ? 'refused' : status === 'rejected' && duplicate ? 'duplicate' : status;
  return <StatusTag {...LOOKS[shown]} label={t(`status.${shown}`)} />;
}
