import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { useSaveDeskFile } from '@/hooks/desk/useDesk';
import { errorMessage } from '@/utils/api/errors';

interface Props {
  url: string;
  name: string;
  hint?: string;
  disabled?: boolean;
}

export function FileRow({ url, name, hint, disabled }: Props): ReactElement {
  const save = useSaveDeskFile(url, name);
  return (
    <>
      <OptionRow
        icon={save.isSuccess ? 'checkmark-circle-outline' : 'download-outline'}
        label={name}
        hint={hint}
        disabled={disabled || save.isPending}
        onPress={() => save.mutate()}
      />
      <Notice tone="bad" message={save.error && errorMessage(save.error)} />
    </>
  );
}
