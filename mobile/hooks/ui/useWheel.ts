import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Called with a turn of the wheel and the pointer's place in the view. True keeps the page from scrolling. */
export type WheelHandler = (turn: { delta: number; x: number; y: number; pinching: boolean }) => boolean;

/** A phone has no wheel. */
export function useWheel(_view: RefObject<View | null>, _handle: WheelHandler): void {}
