import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { pressOnSpace } from '@/components/ui/pressOnSpace';
import type { Ticked } from '@/hooks/desk/useDeskSelection';

const ICONS = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' } as const;

interface Props {
  label: string;
  ticked: Ticked;
  disabled?: boolean;
  onPress: () => void;
}

/** A checkbox whose label is for screen readers only. */
export function TickBox({ ticked, ...button }: Props): ReactElement {
  return (
    <IconButton
      repeats
      role="checkbox"
      aria-checked={ticked}
      icon={ICONS[`${ticked}`]}
      {...pressOnSpace(button.onPress, button.disabled)}
      {...button}
    />
  );
}
