import { fileNamePart } from '@flower/domain/documents';
import type { RequestDetail } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoldingList } from '@/components/ui/FoldingList';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRequestDetail } from '@/hooks/desk/useRequests';
import { formatWon } from '@/utils/format/format';
import { FileRow } from './FileRow';
import { HometaxFileRow } from './HometaxFileRow';

/** A request as it was frozen, with each row's answer and the files that went with it. */
export function RequestRowsSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['requests', 'invoiceState']);
  const query = useRequestDetail(id);

  function draw({ shopName, taxType, kind, before, totalAmount, answer }: RequestDetail['rows'][number]): ReactElement {
    const amounts = new Set([before?.totalAmount ?? totalAmount, totalAmount]);
    const said = answer
      ? t(answer.differs ? 'rows.differs' : 'rows.agreed', { amount: formatWon(answer.amount) })
      : t('rows.silent');
    return (
      <View>
        <ValueRow label={shopName} value={[...amounts].map(formatWon).join(' → ')} />
        <Text variant="caption">{[t(`invoiceState:form.${taxType}`), t(`kind.${kind}`), said].join(' · ')}</Text>
      </View>
    );
  }

  return (
    <Sheet visible title={t('rows.title')} onClose={onClose}>
      <QueryState query={query}>
        {({ rows, files, statementUrl, yearMonth, wholesalerName }) => (
          <>
            <FileRow
              url={statementUrl}
              name={`${yearMonth}_${fileNamePart(wholesalerName)}_거래내역_${id.slice(0, 6)}.pdf`}
            />
            {files.map((file) => (
              <HometaxFileRow key={file.url} file={file} />
            ))}
            <FoldingList startsOpen title={t('rows.invoices')} items={rows} renderItem={draw} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
