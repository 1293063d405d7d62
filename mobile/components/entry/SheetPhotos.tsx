import type { PlaceOnSheet } from '@flower/domain/checking';
import { sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReadSheets } from '@/hooks/entry/useReading';
import { useTurns } from '@/hooks/entry/useTurns';
import { Pager } from './Pager';
import { PhotoSlide } from './PhotoSlide';

interface Props {
  receipt: ReceiptDetail;
  ahead: ReceiptDetail | undefined;
  /** Where the field in focus was read. Its sheet comes to the front. */
  lit: PlaceOnSheet | undefined;
}

/** One sheet of the open receipt at a time, turned as an operator left it, or else as the machine found it upright. */
export function SheetPhotos({ receipt, ahead, lit }: Props): ReactElement {
  const { turnOf, turn } = useTurns();
  const [chosen, setChosen] = useState('');
  useEffect(() => lit && setChosen(lit.url), [lit]);
  const readSheets = [...useReadSheets(receipt), ...useReadSheets(ahead)];
  const sheets = sheetsOf(receipt);
  const index = Math.max(0, sheets.indexOf(chosen));
  const [open = receipt.photoUrl, next] = sheets.slice(index);
  const photo = (of: ReceiptDetail, url: string) => ({
    url,
    turns: turnOf(of, url) ?? readSheets.find((sheet) => sheet.url === url)?.turn ?? 0,
  });

  // One keyed list, so that a slide keeps its loaded photo when its place changes.
  const slides = [
    <PhotoSlide
      key={open}
      place="open"
      {...photo(receipt, open)}
      spot={lit?.url === open ? lit : undefined}
      onTurn={(quarters) => turn(receipt, open, quarters)}
      actions={
        <Pager
          of="sheets"
          keys="onScreen"
          index={index}
          count={sheets.length}
          onChange={(to) => setChosen(sheets[to]!)}
        />
      }
    />,
    next && <PhotoSlide key={next} place="next-sheet" {...photo(receipt, next)} />,
    ahead && !sheets.includes(ahead.photoUrl) && (
      <PhotoSlide key={ahead.photoUrl} place="ahead" {...photo(ahead, ahead.photoUrl)} />
    ),
  ];
  return <View className="flex-1">{slides}</View>;
}
