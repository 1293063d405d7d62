import type { ReceiptStatus } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/ui/StatusTag';

const LOOKS = {
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  refused: { tone: 'bad', icon: 'alert-circle-outline' },
  uploaded: { tone: 'waiting', icon: 'time-outline' },
  entered: { tone: 'good', icon: 'checkmark-circle-outline' },
  invoiced: { tone: 'good', icon: 'document-text-outline' },
  rejected: { tone: 'bad', icon: 'alert-circle-outline' },
  duplicate: { tone: 'neutral', icon: 'copy-outline' },
} as const;

interface Props {
  receipt: { status: ReceiptStatus | 'uploading'; duplicate?: boolean; capture?: { refusal: string | null } };
}

export function ReceiptStatusTag({ receipt: { status, duplicate, capture } }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const shown = capture?.refusal ? 'refused' : status === 'rejected' && duplicate ? 'duplicate' : status;
  return <StatusTag {...LOOKS[shown]} label={t(`status.${shown}`)} />;
}
