import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

/** iOS cannot present a picker or another sheet until this one has gone. */
const IOS_DISMISSAL_MS = 250;

export function ActionSheet({
  actions,
  ...sheet
}: Pick<SheetProps, 'visible' | 'title' | 'onClose'> & { actions: SheetAction[] }): ReactElement {
  function run({ onPress }: SheetAction): void {
    sheet.onClose();
    if (Platform.OS === 'ios') setTimeout(onPress, IOS_DISMISSAL_MS);
    else onPress();
  }
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map((action) => (
          <OptionRow key={action.label} {...action} onPress={() => run(action)} />
        ))}
      </View>
    </Sheet>
  );
}
