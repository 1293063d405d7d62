import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { create } from 'zustand';

/** Asked to dismiss two sheets at once, iOS dismisses only the upper. The lower waits this long after it. */
const DISMISSAL_MS = 200;

/** The open sheets, lowest first. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export const CloseSheet = createContext((): void => undefined);

/** Gives what closes the sheet around this component, once any sheet that lies on it has closed. */
export function useCloseSheet(): () => void {
  return useContext(CloseSheet);
}

export function useIsSheetOpen(): boolean {
  return useOpenSheets(({ ids }) => ids.length > 0);
}

/** Leaves a screen from its top sheet. Leaving takes every sheet down, so one that lies on another is closed first. */
export function leaveFromSheet(closeSheet: () => void, leave: () => void): void {
  if (useOpenSheets.getState().ids.length < 2) return leave();
  closeSheet();
  setTimeout(leave, DISMISSAL_MS);
}

/** Gives a sheet its place among the open ones, for as long as it is mounted. */
export function useSheetStack(onClose: () => void): { onTop: boolean; closeInTurn: () => void } {
  const id = useId();
  const onTop = useOpenSheets(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  const [leaving, setLeaving] = useState(false);
  const leave = useEffectEvent(() => {
    setLeaving(false);
    onClose();
  });
  useEffect(() => {
    if (!leaving || !onTop) return;
    const timer = setTimeout(() => leave(), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [leaving, onTop]);

  return { onTop, closeInTurn: () => setLeaving(true) };
}
