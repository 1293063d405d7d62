import type { KnownItem } from '@flower/domain/items';
import { useState, type ReactElement } from 'react';
import { CatalogueSearch } from './CatalogueSearch';
import { MergeItemSheet } from './MergeItemSheet';

export function AllItems(): ReactElement {
  const [chosen, setChosen] = useState<KnownItem>();
  return (
    <>
      <CatalogueSearch onChoose={setChosen} />
      {chosen && <MergeItemSheet chosen={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
