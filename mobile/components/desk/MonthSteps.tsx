import type { DeskCount } from '@flower/domain/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDesk } from '@/hooks/desk/useDesk';
import { useRequests } from '@/hooks/desk/useRequests';
import { notTyping, useKeys } from '@/hooks/ui/useKeys';
import { monthSteps, type MonthStep } from '@/utils/desk/monthSteps';
import { CreateButton } from './CreateButton';
import type { DeskSheet } from './DeskSheets';
import { IssueConfirmedButton } from './IssueConfirmedButton';

interface Props {
  yearMonth: string;
  onOpen: (sheet: DeskSheet) => void;
  onShow: (filter: DeskCount) => void;
}

/** What there is to do for the whole month. Only the next step is a filled button. */
export function MonthSteps({ yearMonth, onOpen, onShow }: Props): ReactElement | null {
  const { t } = useTranslation(['desk', 'requests']);
  const desk = useDesk({ yearMonth, by: 'wholesaler' }).data;
  const requests = useRequests({ yearMonth }, Boolean(desk?.counts.unsent)).data?.items ?? [];
  const steps = desk ? monthSteps(desk, requests) : [];
  const send = (): void => onOpen({ kind: 'send' });
  useKeys({ R: steps.some(({ kind }) => kind === 'send') ? send : undefined }, notTyping);
  if (!desk) return null;

  function draw(step: MonthStep, index: number): ReactElement | null {
    const { kind, count } = step;
    const variant = index === 0 ? 'primary' : 'secondary';
    const button = (label: string, onPress: () => void): ReactElement => (
      <Button key={kind} {...{ variant, label, onPress }} />
    );
    if (step.kind === 'review') return button(t(`review.${step.filter}`, { count }), () => onShow(step.filter));
    if (kind === 'passOn' || kind === 'remind')
      return button(t(`requests:${kind}.step`, { count }), () => onOpen({ kind: 'requests' }));
    return kind === 'send' ? button(t('requests:send.title'), send) : null;
  }

  const leftOpen = desk.counts.confirmed - desk.issuableCount;
  const silent = desk.groups.filter(({ counts }) => counts.asked > 0).length;
  return (
    <>
      {silent > 0 && <Text variant="caption">{t('awaiting', { count: silent })}</Text>}
      {leftOpen > 0 && <Notice tone="warning" message={t('caution.leftOpen', { count: leftOpen })} />}
      <IssueConfirmedButton yearMonth={yearMonth} count={desk.issuableCount} />
      {steps.map(draw)}
      <CreateButton
        variant={steps.length > 0 ? 'quiet' : 'primary'}
        label={t('create.month')}
        counts={desk.counts}
        scope={{ yearMonth }}
        shortcut="C"
      />
    </>
  );
}
