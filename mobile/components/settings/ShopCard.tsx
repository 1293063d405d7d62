import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { Shop } from '@flower/domain/shops';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { ShopSheet } from './ShopSheet';

export function ShopCard({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const [editing, setEditing] = useState(false);
  return (
    <Card
      icon="storefront-outline"
      title={t('shop.title')}
      subtitle={shop.name}
      trailing={<IconButton icon="create-outline" label={t('shop.edit')} onPress={() => setEditing(true)} />}
    >
      <ValueRow label={t('auth:shop.representative')} value={shop.representative} />
      <ValueRow label={t('auth:shop.bizRegNo')} value={formatBizRegNo(shop.bizRegNo)} />
      <ValueRow label={t('auth:shop.invoiceEmail')} value={shop.invoiceEmail} />
      <ValueRow label={t('shop.accountantEmail')} value={shop.accountantEmail} />
      <ValueRow label={t('shop.address')} value={shop.address} />
      <ValueRow label={t('shop.businessType')} value={shop.businessType} />
      <ValueRow label={t('shop.businessItem')} value={shop.businessItem} />
      {editing && <ShopSheet shop={shop} onClose={() => setEditing(false)} />}
    </Card>
  );
}
