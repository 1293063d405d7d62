import { find } from 'linkifyjs';

/** A run of a message. With `href` it is a link. */
export interface TextPart {
  text: string;
  href?: string;
}

/** Where an address must begin or end although no space says so: after Hangul, or at full-width punctuation or a quote. */
const EDGES = /(?<=[가-힣ㄱ-ㅣ])(?=https?:|www\.)|(?=[。，、！？（）「」‘’“”<>])/i;
/** Hangul within a path that goes on after it: `/2026년_계산서.pdf`. */
const WITHIN_PATH = /(?<=[^/\s]\/[^/\s]{0,200})[가-힣\w%()-]{1,200}(?:[_/]|\.[a-z]|[?&]\w+=)/;
/** Any other Hangul that follows an address directly is a particle: `…/a에서`. */
const PARTICLE = new RegExp(`(?<=[a-z\\d)\\].,!])(?=[가-힣ㄱ-ㅣ])(?!${WITHIN_PATH.source})`, 'i');
const ADDRESS_START = /(https?:\/\/)|(?=www\.)/i;

/** Splits a message into plain runs and the web links in it. Joined, the runs are the message. */
export function splitLinks(message: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  let done = 0;
  for (const piece of message.split(EDGES).flatMap((run) => run.split(PARTICLE))) {
    for (const { value, start, end } of ADDRESS_START.test(piece) ? find(piece, 'url') : []) {
      if (value.search(ADDRESS_START) !== 0) continue;
      // Android opens a link only if its scheme is in lower case.
      const href = value.replace(ADDRESS_START, (_start, scheme = 'https://') => scheme.toLowerCase());
      parts.push({ text: message.slice(done, offset + start) }, { text: value, href });
      done = offset + end;
    }
    offset += piece.length;
  }
  return [...parts, { text: message.slice(done) }].filter(({ text }) => text);
}
