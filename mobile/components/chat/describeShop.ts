import { formatBizRegNo } from '@flower/domain/bizRegNo';
import type { Shop } from '@flower/domain/shops';
import { i18n } from '@/utils/format/i18n';

/** What tells two shops of one name apart. */
export function describeShop({ bizRegNo, status }: Pick<Shop, 'bizRegNo' | 'status'>): string {
  const number = formatBizRegNo(bizRegNo);
  return status === 'verified' ? number : `${number} · ${i18n.t(`shopStatus.${status}`, { ns: 'chat' })}`;
}
