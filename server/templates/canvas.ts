import { sum } from '@flower/domain/money';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { fitText, LINE_HEIGHT, widthOf } from './fitText';
import type { Letter } from './fonts';

/** In points, from the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  oneLine?: boolean;
}

/** A4 within its margins. */
export const PAGE: Box = { x: 32.6, y: 30, width: 530, height: 782 };

export const INK = '#111111';
export const FIGURE: TextStyle = { align: 'right', oneLine: true };

const PADDING = { x: 3, y: 1 };
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };
/** From the middle of a line down to its baseline, in ems. */
const BASELINE = 0.35;

type BoxPerShare<Shares> = { [Index in keyof Shares]: Box };

function split<const Shares extends readonly number[]>(
  box: Box,
  shares: Shares,
  start: 'x' | 'y',
  length: 'width' | 'height',
): BoxPerShare<Shares> {
  const unit = box[length] / sum(shares);
  return shares.map((share, index) => ({
    ...box,
    [start]: box[start] + unit * sum(shares.slice(0, index)),
    [length]: unit * share,
  })) as BoxPerShare<Shares>;
}

/** Divides a box from left to right, in proportion. */
export function columns<const Shares extends readonly number[]>(box: Box, shares: Shares): BoxPerShare<Shares> {
  return split(box, shares, 'x', 'width');
}

/** Divides a box from top to bottom, in proportion. */
export function rows<const Shares extends readonly number[]>(box: Box, shares: Shares): BoxPerShare<Shares> {
  return split(box, shares, 'y', 'height');
}

/** An A4 document of ruled boxes with text fitted into them. */
export class Canvas {
  private readonly pdf: PDFKit.PDFDocument;
  private textColor?: string;

  constructor(title: string) {
    // An empty font name keeps pdfkit from loading Helvetica.
    const options = { size: 'A4', autoFirstPage: false, font: '', lang: 'ko', displayTitle: true };
    this.pdf = new PDFDocument({ ...options, info: { Title: title } });
  }

  addPage(): void {
    this.pdf.addPage();
    this.textColor = undefined;
  }

  /** Outlines all the boxes in one stroke. */
  outline(boxes: Box[], color: string, lineWidth: number): void {
    const path = boxes.map(({ x, y, width, height }) => [x, y, width, height].map((n) => n.toFixed(2)).join(' '));
    this.pdf.addContent(`${path.join(' re\n')} re`);
    this.pdf.lineWidth(lineWidth).stroke(color);
  }

  dashedLine({ x, y, width, height }: Box, color: string): void {
    const middle = y + height / 2;
    this.pdf.moveTo(x, middle).lineTo(x + width, middle);
    this.pdf.lineWidth(0.5).dash(3, { space: 3 }).stroke(color).undash();
  }

  text(box: Box, text: string | null, style: TextStyle = {}): void {
    if (!text) return;
    const { bold = false, color = INK, align = 'left', oneLine = false } = style;
    const width = box.width - 2 * Math.min(PADDING.x, box.width / 12);
    const room = { width, height: box.height - 2 * PADDING.y, size: style.size ?? 9, bold, oneLine };
    const { lines, size } = fitText(text, room);
    if (color !== this.textColor) this.pdf.fillColor((this.textColor = color));
    lines.forEach((line, index) => {
      const x = box.x + (box.width - width) / 2 + (width - widthOf(line) * size) * ALIGNMENT[align];
      const fromMiddle = (index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE;
      this.line(line, x, box.y + box.height / 2 + fromMiddle * size, size);
    });
  }

  private line(letters: Letter[], x: number, baseline: number, size: number): void {
    const [first] = letters;
    if (!first) return;
    const change = letters.findIndex(({ typeface }) => typeface !== first.typeface);
    const run = change < 0 ? letters : letters.slice(0, change);
    // pdfkit takes a parsed font, though its types do not say so.
    this.pdf.font(first.typeface as unknown as Buffer, size);
    const text = run.map(({ character }) => character).join('');
    this.pdf.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
    this.line(letters.slice(run.length), x + widthOf(run) * size, baseline, size);
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
