// What the engine makes of one photo. It is stored, so that a draft can follow the directory and the sales of the day.

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One way to read a word as a figure. */
export interface Guess {
  text: string;
  /** From 0 to 1. */
  score: number;
}

/** Characters with no gap between them. Its rectangle is in pixels of the upright page. */
export interface Word extends Rectangle {
  text: string;
  confidence: number;
  /** The word read over digits and their punctuation alone, the likeliest first. Empty if it is plainly no figure. */
  guesses: Guess[];
  /** How far its line of writing falls for each pixel to the right, where the line is long enough to tell. */
  slope?: number;
}

export interface Page {
  /** The clockwise quarter turns that set the photo upright. */
  turn: number;
  width: number;
  height: number;
  words: Word[];
}
