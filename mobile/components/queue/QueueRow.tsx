import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { QueuedBatch, QueuedReceipt, QueuedShop } from '@flower/domain/queue';
import { isUnderReview } from '@flower/domain/receipts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetThumbnail } from '@/components/receipts/SheetThumbnail';
import { IconTile } from '@/components/ui/IconTile';
import { formatDay, formatWaiting } from '@/utils/format/format';
import { QueueCard } from './QueueCard';

export type QueueItem = QueuedShop | QueuedBatch | QueuedReceipt;

export function QueueRow({ item, now }: { item: QueueItem; now: number }): ReactElement {
  const { t } = useTranslation(['queue', 'receipts', 'scans', 'entry']);
  const card = { title: item.shopName, waited: formatWaiting(item.since, now) };
  if ('bizRegNo' in item) {
    return (
      <QueueCard
        {...card}
        picture={<IconTile icon="storefront-outline" size={48} />}
        subtitle={`${item.representative} · ${formatBizRegNo(item.bizRegNo)}`}
        onPress={() => router.push(`/review/${item.id}`)}
      />
    );
  }
  if ('estCount' in item) {
    return (
      <QueueCard
        {...card}
        picture={<IconTile icon="mail-outline" size={48} />}
        subtitle={t('batch', { status: t(`scans:status.${item.status}`), number: item.estCount })}
        onPress={() => router.push(`/batch/${item.id}`)}
      />
    );
  }
  const recheck = item.recheck ? t(`entry:recheck.${item.recheck}`) : undefined;
  const dated = item.source === 'camera' || isUnderReview(item) ? formatDay(item.purchaseDate) : t('mailedIn');
  return (
    <QueueCard
      {...card}
      picture={<SheetThumbnail url={item.photoUrl} degrees={item.turn} className="h-12 w-12 rounded-xl" />}
      subtitle={`${item.wholesalerName ?? item.unlistedWholesaler ?? t('receipts:noWholesaler')} · ${dated}`}
      reason={item.complaint ? t('entry:owner.complaint', { words: item.complaint }) : recheck}
      note={item.heldBy ? t('heldBy', { operator: item.heldBy }) : undefined}
      onPress={() => router.push(`/entry/${item.id}`)}
    />
  );
}
