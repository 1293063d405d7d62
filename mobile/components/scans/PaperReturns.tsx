import type { PaperReturn } from '@flower/domain/scans';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useMarkPosted, usePaperReturns } from '@/hooks/scans/usePaperReturns';

/** The paper that is owed to deleted accounts. */
export function PaperReturns(): ReactElement {
  const { t } = useTranslation('scans');
  const parcels = usePaperReturns(useIsFocused());
  const markPosted = useMarkPosted();
  const [asked, setAsked] = useState<PaperReturn>();
  const label = ({ recipient, address }: PaperReturn): string => `${recipient} · ${address ?? t('senderAddress')}`;
  const whereabouts = ({ status }: PaperReturn): string =>
    t(`paperReturn.${status === 'awaiting_mail' || status === 'done' ? status : 'held'}`);
  return (
    <>
      {parcels.map((parcel) => (
        <Card
          key={parcel.id}
          icon="cube-outline"
          title={t('paperReturn.title', { shop: parcel.shopName })}
          subtitle={whereabouts(parcel)}
        >
          <Text selectable>{label(parcel)}</Text>
          <Button
            variant="secondary"
            label={t('paperReturn.posted')}
            className="self-start"
            onPress={() => setAsked(parcel)}
          />
        </Card>
      ))}
      {asked && (
        <ConfirmSheet
          visible
          danger
          title={t('paperReturn.question')}
          message={t('paperReturn.warning')}
          confirmLabel={t('paperReturn.confirm')}
          onConfirm={() => markPosted.mutateAsync(asked.id)}
          onClose={() => setAsked(undefined)}
        >
          <Text bold>{label(asked)}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
