import { fieldNames, firstStop, misreadLine, placeAt, type PlaceOnSheet } from '@flower/domain/checking';
import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { FieldFocus } from '@/utils/entry/fieldFocus';
import type { DraftForm } from './draftForm';

/** Puts the cursor where she starts and where a save has stopped, and tells where its field is on the photo. */
export function useCursor(
  form: DraftForm,
  focus: FieldFocus,
  onPlace: (place: PlaceOnSheet | undefined) => void,
): void {
  const { control, getValues, getFieldState } = form;
  const wide = useIsWide();
  const inFront = useIsFocused();
  const filledIn = useWatch({ control, name: 'reading', compute: Boolean });

  useLayoutEffect(() => {
    const stop = focus.follow((name) => onPlace(placeAt(getValues(), name)));
    return () => {
      stop();
      onPlace(undefined);
    };
  }, [focus, getValues, onPlace, filledIn]);

  // On a phone the keyboard would hide the photo.
  useEffect(() => {
    if (wide && inFront) focus.moveTo(firstStop(getValues()));
  }, [focus, getValues, wide, inFront, filledIn]);

  const { submitCount } = form.formState;
  useEffect(() => {
    if (submitCount === 0) return;
    const faulty = fieldNames(getValues()).filter((name) => getFieldState(name).invalid);
    const { index } = misreadLine(getValues());
    if (faulty[0] === 'stated' && index !== undefined) focus.moveTo(`lines.${index}.amount`);
    else focus.moveTo(...faulty);
  }, [submitCount, focus, getValues, getFieldState]);
}
