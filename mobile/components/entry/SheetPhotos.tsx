import { sheetsOf, type ReceiptDetail } from '@flower/domain/receipts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTurns } from '@/hooks/entry/useTurns';
import { Pager } from './Pager';
import { PhotoSlide } from './PhotoSlide';

interface Props {
  receipt: ReceiptDetail;
  ahead: ReceiptDetail | undefined;
}

/** One sheet of the open receipt at a time, each the way up that it was last read. */
export function SheetPhotos({ receipt, ahead }: Props): ReactElement {
  const { turnOf, turn } = useTurns();
  const [chosen, setChosen] = useState('');
  const sheets = sheetsOf(receipt);
  const index = Math.max(0, sheets.indexOf(chosen));
  const [open = receipt.photoUrl, next] = sheets.slice(index);
  const photo = (of: ReceiptDetail, url: string) => ({ url, turns: turnOf(of, url) ?? 0 });

  // One keyed list, so that a slide keeps its loaded photo when its place changes.
  const slides = [
    <PhotoSlide
      key={open}
      place="open"
      {...photo(receipt, open)}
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
