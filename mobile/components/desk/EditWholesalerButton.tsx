import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { WholesalerFormSheet } from '@/components/wholesalers/WholesalerFormSheet';
import { useWholesaler } from '@/hooks/wholesalers/useWholesalers';

export function EditWholesalerButton({ id, label }: { id: string; label: string }): ReactElement {
  const wholesaler = useWholesaler(id).data;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Button variant="secondary" label={label} disabled={!wholesaler} onPress={() => setEditing(true)} />
      {editing && <WholesalerFormSheet wholesaler={wholesaler} onClose={() => setEditing(false)} />}
    </>
  );
}
