import type { Size } from '@flower/domain/media';

/** How far a photo is enlarged from fitting its frame, and its offset from the frame's centre. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Stage {
  frame: Size;
  /** The photo on screen when it just fits the frame. */
  fitted: Size;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
/** Measured from where the photo fills its frame, so that a long till roll can be enlarged enough. */
const MOST_BEYOND_FILLING = 6;

export function fitInto(frame: Size, photo: Size): Size {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

export function fillingScale({ frame, fitted }: Stage): number {
  'worklet';
  return Math.max(frame.width / fitted.width, frame.height / fitted.height);
}

/** Moves the photo, but never so far that its edge leaves the frame's. */
export function panned({ scale, x, y }: Zoom, { frame, fitted }: Stage, dx: number, dy: number): Zoom {
  'worklet';
  const roomX = Math.max(0, (fitted.width * scale - frame.width) / 2);
  const roomY = Math.max(0, (fitted.height * scale - frame.height) / 2);
  return { scale, x: Math.min(roomX, Math.max(-roomX, x + dx)), y: Math.min(roomY, Math.max(-roomY, y + dy)) };
}

/** Enlarges by `factor`, holding still the point of the frame at `atX`, `atY`. */
export function zoomed(zoom: Zoom, stage: Stage, factor: number, atX: number, atY: number): Zoom {
  'worklet';
  const scale = Math.min(fillingScale(stage) * MOST_BEYOND_FILLING, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const dx = (zoom.x - (atX - stage.frame.width / 2)) * growth;
  const dy = (zoom.y - (atY - stage.frame.height / 2)) * growth;
  return panned({ scale, x: zoom.x, y: zoom.y }, stage, dx, dy);
}

/** A rectangle in shares of a photo, before any turn. */
export interface Spot extends Size {
  x: number;
  y: number;
}

/** Brings a spot as near the frame's middle as the photo's edges allow. */
export function centredOn(spot: Spot, turns: number, scale: number, stage: Stage): Zoom {
  let [right, down] = [spot.x + spot.width / 2 - 0.5, spot.y + spot.height / 2 - 0.5];
  for (let turn = 0; turn < turns; turn++) [right, down] = [-down, right];
  const { width, height } = stage.fitted;
  return panned({ ...WHOLE, scale }, stage, -right * width * scale, -down * height * scale);
}
