import { ATTENTION_COUNTS, type Attention } from '@flower/domain/desk';
import { groupDigits, sum } from '@flower/domain/money';
import { i18n } from '@/utils/format/i18n';

/** What waits in these months together, the most pressing first. No line breaks between a name and its count. */
export function describeAttention(months: Attention['months']): string {
  return ATTENTION_COUNTS.flatMap((kind) => {
    const total = sum(months.map(({ counts }) => counts[kind]));
    return total > 0 ? `${i18n.t(`desk:count.${kind}`)}\u00a0${groupDigits(total)}` : [];
  }).join(' · ');
}
