import { useState, type ReactElement } from 'react';
import { formatMonth } from '@/utils/format/format';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import { MonthGrid } from './MonthGrid';

interface Props {
  label: string;
  value: string;
  onChange: (month: string) => void;
}

export function MonthField({ label, value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField label={label} text={formatMonth(value)} onPress={() => setOpen(true)} className="grow basis-36" />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <MonthGrid
          near={value}
          chosen={value}
          onChoose={(month) => {
            setOpen(false);
            onChange(month);
          }}
        />
      </Sheet>
    </>
  );
}
