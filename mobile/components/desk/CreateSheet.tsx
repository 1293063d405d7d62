import type { DeskGroup } from '@flower/domain/desk';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDesk } from '@/hooks/desk/useDesk';
import { groupScope, type DeskView } from '@/utils/desk/deskView';
import { CreateButton } from './CreateButton';

interface Props {
  group: DeskGroup;
  view: DeskView;
  onClose: () => void;
}

/** Creates one wholesaler's or shop's invoices: with everyone it traded with, or with just one. */
export function CreateSheet({ group, view, onClose }: Props): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const by = view.by === 'shop' ? 'wholesaler' : 'shop';
  const scope = { yearMonth: view.yearMonth, ...groupScope(group, view.by) };
  const query = useDesk({ ...scope, by });
  const [chosenId, setChosenId] = useState<string | null>(null);
  return (
    <Sheet visible title={group.name ?? ''} onClose={onClose}>
      <QueryState query={query}>
        {(desk) => {
          const parties = desk.groups.filter(({ counts }) => counts.ready + counts.scanned > 0);
          const chosen = desk.groups.find(({ id }) => id && id === chosenId);
          const { counts } = chosen ?? desk;
          return (
            <>
              <Select
                label={t(`party.${by}`)}
                options={[
                  { value: null, label: t('common:all') },
                  ...parties.map(({ id, name, detail }) => ({
                    value: id,
                    label: [name, detail].filter(Boolean).join(' · '),
                  })),
                ]}
                value={chosenId}
                onChange={setChosenId}
              />
              <ValueRow label={t('count.ready')} value={String(counts.ready)} />
              <CreateButton
                label={t('create.group')}
                counts={counts}
                scope={{ ...scope, ...(chosen && groupScope(chosen, by)) }}
                onCreated={onClose}
              />
            </>
          );
        }}
      </QueryState>
    </Sheet>
  );
}
