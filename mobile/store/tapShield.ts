import { create } from 'zustand';

export interface Point {
  x: number;
  y: number;
}

/** A second tap this soon and this near is the same finger landing twice. */
const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_REACH = 24;

/** The spot that was tapped a moment ago, which takes no other tap yet. */
export const useTapShield = create<{ spot: Point | null }>(() => ({ spot: null }));

let lowering: ReturnType<typeof setTimeout> | undefined;

/**
 * Shields the spot of a tap, or returns false if it is shielded already. On a phone, a second tap can arrive before
 * the shield is drawn.
 */
export function admitTap(at: Point): boolean {
  const { spot } = useTapShield.getState();
  if (spot && Math.hypot(at.x - spot.x, at.y - spot.y) < DOUBLE_TAP_REACH) return false;
  useTapShield.setState({ spot: at });
  clearTimeout(lowering);
  lowering = setTimeout(() => useTapShield.setState({ spot: null }), DOUBLE_TAP_MS);
  return true;
}
