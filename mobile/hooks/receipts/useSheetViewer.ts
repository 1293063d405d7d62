import { useState } from 'react';
import type { ShownSheet } from '@/utils/receipts/sheets';

export interface SheetViewer {
  sheets: ShownSheet[];
  index: number;
  open: (index: number) => void;
  /** Turns a sheet for as long as she looks at this receipt. */
  turn: (url: string, turns: number) => void;
}

export function useSheetViewer(given: ShownSheet[]): SheetViewer {
  const [chosen, open] = useState(0);
  const [turned, setTurned] = useState<Record<string, number>>({});
  return {
    sheets: given.map((sheet) => ({ ...sheet, turns: turned[sheet.url ?? ''] ?? sheet.turns })),
    index: Math.min(chosen, given.length - 1),
    open,
    turn: (url, turns) => setTurned({ ...turned, [url]: turns }),
  };
}
