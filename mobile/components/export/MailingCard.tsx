import type { Period } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/hooks/account/useMe';
import { useMailings } from '@/hooks/export/useMailings';
import { formatDateTime } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { ShopSheet } from '../settings/ShopSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { MailingSheet } from './MailingSheet';

const TONES = { waiting: 'waiting', accepted: 'good', bounced: 'bad', failed: 'bad', withdrawn: 'neutral' } as const;

/** E-mails the spreadsheet to her accountant, and says what became of the latest ones. */
export function MailingCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  const shop = useMe()?.shop;
  const address = shop?.accountantEmail;
  const [sheet, setSheet] = useState<'address' | 'send'>();
  const close = (): void => setSheet(undefined);
  return (
    <Card icon="mail-outline" title={t('mailing.title')} subtitle={address ?? undefined}>
      <QueryState query={useMailings()} offlineTag={false}>
        {({ items, leftToday, canMail }) => (
          <>
            {canMail && address ? (
              <>
                <Button
                  variant="secondary"
                  icon="send-outline"
                  label={t('mailing.send')}
                  disabled={leftToday === 0}
                  onPress={() => setSheet('send')}
                />
                <Text variant="caption" className="text-center">
                  {t('mailing.left', { number: leftToday })}
                </Text>
              </>
            ) : null}
            {canMail ? (
              <Button
                variant={address ? 'quiet' : 'secondary'}
                label={t(address ? 'mailing.changeAddress' : 'mailing.addAddress')}
                onPress={() => setSheet('address')}
              />
            ) : (
              <Notice message={t('mailing.off')} />
            )}
            {items.map((mailing) => (
              <View key={mailing.id} className="gap-1 border-t border-ink/10 pt-3">
                <Text>{formatPeriod(mailing)}</Text>
                <Text variant="caption">{`${formatDateTime(mailing.createdAt)} · ${mailing.recipient}`}</Text>
                <StatusTag tone={TONES[mailing.status]} label={t(`mailing.status.${mailing.status}`)} />
              </View>
            ))}
          </>
        )}
      </QueryState>
      {sheet === 'address' && shop && <ShopSheet forAccountant shop={shop} onClose={close} />}
      {sheet === 'send' && address ? <MailingSheet period={period} address={address} onClose={close} /> : null}
    </Card>
  );
}
