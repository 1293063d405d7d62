import type { Operator } from '@flower/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StatusTag } from '@/components/ui/StatusTag';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/account/useMe';
import { useToggleOperator } from '@/hooks/account/useOperators';

export function OperatorRow({ operator }: { operator: Operator }): ReactElement {
  const { t } = useTranslation('settings');
  const { id, email, disabled } = operator;
  const isMe = useMe()?.user.id === id;
  const toggle = useToggleOperator();
  const [asking, setAsking] = useState(false);
  const action = disabled ? 'enable' : 'disable';
  const label = t(`operators.${action}`);
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <Text>{email}</Text>
        {disabled && <StatusTag tone="bad" label={t('operators.disabled')} />}
      </View>
      {isMe ? (
        <StatusTag icon="person-outline" label={t('operators.you')} />
      ) : (
        <Button label={label} aria-label={`${label}: ${email}`} variant="quiet" onPress={() => setAsking(true)} />
      )}
      <ConfirmSheet
        visible={asking}
        title={label}
        message={t(`operators.${action}Message`, { email })}
        confirmLabel={label}
        danger={!disabled}
        onConfirm={() => toggle.mutateAsync(operator)}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}
