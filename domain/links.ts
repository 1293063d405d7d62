import { find } from 'linkifyjs';

/** A run of a message. With `href` it is a link. */
export interface TextPart {
  text: string;
  href?: string;
}

/**
 * Where an address must begin or end although no space says so: a Korean particle follows a link directly
 * (`…/a에서`), as do full-width punctuation and quotation marks. Hangul after `/` or `=` is part of the address.
 */
const EDGES = /(?<=[A-Za-z\d)\].,!])(?=[가-힣ㄱ-ㅣ])|(?<=[가-힣ㄱ-ㅣ])(?=https?:)|(?=[。，、！？（）「」‘’“”<>])/i;
const WEB_ADDRESS = /^https?:\/\//i;

/** Splits a message into plain runs and the http and https links in it. Joined, the runs are the message. */
export function splitLinks(message: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  let done = 0;
  for (const piece of message.split(EDGES)) {
    for (const { value, start, end } of piece.includes('://') ? find(piece, 'url') : []) {
      if (!WEB_ADDRESS.test(value)) continue;
      // Android opens a link only if its scheme is in lower case.
      const href = value.replace(WEB_ADDRESS, (scheme) => scheme.toLowerCase());
      parts.push({ text: message.slice(done, offset + start) }, { text: value, href });
      done = offset + end;
    }
    offset += piece.length;
  }
  return [...parts, { text: message.slice(done) }].filter(({ text }) => text);
}
