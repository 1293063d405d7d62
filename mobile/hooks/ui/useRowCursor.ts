import { useState } from 'react';
import { Keyboard } from 'react-native';
import { notTyping, useKeys } from './useKeys';

interface Options<Row> {
  rows: Row[];
  open: (row: Row) => void;
  tick: (row: Row) => void;
  reveal: (row: Row) => void;
}

/** The key of the row that the arrow keys are on. A recycling list reorders its elements, so Tab cannot walk it. */
export function useRowCursor<Row extends { key: string }>(options: Options<Row>): string | undefined {
  const { rows, open, tick, reveal } = options;
  const [last, setLast] = useState<{ key: string; index: number }>();
  const found = rows.findIndex(({ key }) => key === last?.key);
  // When its row leaves the list, as a settled invoice leaves a filter, the next takes its place.
  const index = found < 0 && last ? Math.min(last.index, rows.length - 1) : found;
  const current = rows[index];

  function moveTo(next: number): void {
    const row = rows[next];
    if (!row) return;
    setLast({ key: row.key, index: next });
    reveal(row);
  }

  useKeys({
    ArrowDown() {
      // This also leads out of the search box.
      Keyboard.dismiss();
      moveTo(index + 1);
    },
  });
  useKeys(
    {
      ArrowUp: () => moveTo(index - 1),
      ArrowRight: () => current && open(current),
      X: () => current && tick(current),
    },
    notTyping,
  );
  return current?.key;
}
