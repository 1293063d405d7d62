import { describeFieldError } from '@flower/domain/problems';
import type { FieldError } from 'react-hook-form';
import { useLanguage } from './useLanguage';

/** Words for a form field's error. The server's are already words. */
export function useFieldMessage(error: FieldError | undefined): string | undefined {
  const language = useLanguage();
  if (!error) return undefined;
  return error.type === 'server' ? error.message : describeFieldError(error, language);
}
