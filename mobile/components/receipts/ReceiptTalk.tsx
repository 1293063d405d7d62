import { noticeSentences } from '@flower/domain/receiptMessages';
import { isCounted, type Receipt } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsOperator } from '@/hooks/account/useMe';
import { useReceiptMessages } from '@/hooks/receipts/useReceiptTalk';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatDateTime } from '@/utils/format/format';
import { teamWords } from '@/utils/receipts/teamWords';
import { openChatAbout } from './openChatAbout';

/** The team's question about a receipt, and her complaint or how it ended. */
export function ReceiptTalk({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const language = useLanguage();
  const operator = useIsOperator();
  const { question, outcome } = teamWords(useReceiptMessages(receipt));
  return (
    <>
      {question && (
        <Card selected icon="help-circle-outline" title={t('talk.question')} subtitle={formatDateTime(question.sentAt)}>
          <Text selectable>{question.body}</Text>
          {!operator && (
            <Button
              label={t('talk.answer')}
              icon="chatbubble-outline"
              onPress={() => openChatAbout(receipt, operator)}
            />
          )}
        </Card>
      )}
      {receipt.complaint ? (
        <Card
          icon="flag-outline"
          title={t('complaint.open')}
          subtitle={isCounted(receipt) ? t('complaint.stillCounts') : undefined}
        >
          <Text selectable>{receipt.complaint}</Text>
        </Card>
      ) : (
        outcome?.about?.kind === 'settled' && (
          <Card icon="checkmark-done-outline" title={t('complaint.settled')} subtitle={formatDateTime(outcome.sentAt)}>
            <Text selectable>{noticeSentences(outcome.about, language).join('\n')}</Text>
          </Card>
        )
      )}
    </>
  );
}
