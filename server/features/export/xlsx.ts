// Writes a workbook as its rows come. The spreadsheet libraries that we use elsewhere hold every cell in memory.
import { MAX_SHEET_ROWS } from '@flower/domain/exports';
import { Refusal } from '@flower/domain/problems';
import { escapeUTF8 } from 'entities';
import { Zip, ZipDeflate } from 'fflate';

/** A string is always text, so `=1+1` is never a formula. A bare number is shown whole, with its digits grouped. */
export type Cell = string | number | null | { date: string } | { decimal: number };
export type Row = Cell[];

export interface SheetLayout {
  name: string;
  widths: number[];
  headings?: string[];
}

export interface WorkbookWriter<Key> {
  add: (sheet: Key, rows: Row[], look?: 'plain' | 'bold') => void;
  /** The bytes that are ready since the last call. */
  take: () => Buffer;
  /** The rest of the bytes. */
  end: () => Promise<Buffer>;
}

const OOXML = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OOXML}/spreadsheetml/2006/main"`;
const RELATION = `${OOXML}/officeDocument/2006/relationships`;
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** Places in `cellXfs` below. */
const STYLES = { plain: { text: 0, number: 1 }, bold: { text: 2, number: 3 }, heading: { text: 4, number: 4 } };
const DATE_STYLE = 5;
const STYLE_SHEET = `<styleSheet ${MAIN}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFEADDC7"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6"><xf numFmtId="0"/><xf numFmtId="3" applyNumberFormat="1"/>
<xf numFmtId="0" fontId="1" applyFont="1"/><xf numFmtId="3" fontId="1" applyNumberFormat="1" applyFont="1"/>
<xf numFmtId="0" fontId="1" fillId="2" applyFont="1" applyFill="1" applyAlignment="1"><alignment horizontal="center" wrapText="1"/></xf>
<xf numFmtId="164" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left"/></xf></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;

const DAYS_BEFORE_1970 = 25_569;
const NOT_XML = /[^\t\n\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Excel reads `_x0041_` as an escape for `A`, unless its underscore is itself escaped. */
const textXml = (text: string): string =>
  escapeUTF8(text.replace(NOT_XML, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'));

function cellXml(cell: Cell, place: string, look: keyof typeof STYLES): string {
  if (cell === null) return '';
  const { text, number } = STYLES[look];
  if (typeof cell === 'string') return `<c r="${place}" s="${text}" t="inlineStr"><is><t>${textXml(cell)}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${place}" s="${number}"><v>${cell}</v></c>`;
  if ('decimal' in cell) return `<c r="${place}"><v>${cell.decimal}</v></c>`;
  return `<c r="${place}" s="${DATE_STYLE}"><v>${Date.parse(cell.date) / 86_400_000 + DAYS_BEFORE_1970}</v></c>`;
}

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function sheetStart({ widths, headings }: SheetLayout): string {
  const pane = headings ? '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>' : '';
  const columns = widths.map((width, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`);
  return `<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<sheetViews><sheetView workbookViewId="0">${pane}</sheetView></sheetViews><cols>${columns.join('')}</cols><sheetData>`;
}
const SHEET_END = '</sheetData><pageSetup paperSize="9" fitToHeight="0" orientation="landscape"/></worksheet>';

/** Every part but the sheets, by its path. */
function frame(names: string[]): Record<string, string> {
  const each = (write: (number: number, name: string) => string): string =>
    names.map((name, index) => write(index + 1, name)).join('');
  const typed = (part: string, type: string): string =>
    `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const relation = (id: string, type: string, part: string): string =>
    `<Relationship Id="${id}" Type="${RELATION}/${type}" Target="${part}.xml"/>`;
  const relations = (list: string): string =>
    `<Relationships xmlns="${OOXML}/package/2006/relationships">${list}</Relationships>`;
  return {
    '[Content_Types].xml': `<Types xmlns="${OOXML}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${typed('workbook', 'sheet.main')}${typed('styles', 'styles')}${each((n) => typed(`worksheets/sheet${n}`, 'worksheet'))}</Types>`,
    '_rels/.rels': relations(relation('rId1', 'officeDocument', 'xl/workbook')),
    'xl/_rels/workbook.xml.rels': relations(
      relation('rId0', 'styles', 'styles') + each((n) => relation(`rId${n}`, 'worksheet', `worksheets/sheet${n}`)),
    ),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews>
<sheets>${each((n, name) => `<sheet name="${textXml(name)}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/styles.xml': STYLE_SHEET,
  };
}

/** The `longest` sheet leaves as it is written. The others wait, compressed, for the end. */
export function startWorkbook<Key extends string>(
  layouts: Record<Key, SheetLayout>,
  longest: NoInfer<Key>,
): WorkbookWriter<Key> {
  const ready: Uint8Array[] = [];
  const zip = new Zip();
  const ended = new Promise<Error | null>((resolve) => {
    zip.ondata = (error, bytes, isLast) => {
      if (!error) ready.push(bytes);
      if (error || isLast) resolve(error);
    };
  });
  const take = (): Buffer => Buffer.concat(ready.splice(0));

  function open(path: string, xml: string, isWhole: boolean): ZipDeflate {
    const part = new ZipDeflate(path, { level: 2, mem: 4 });
    zip.add(part);
    part.push(Buffer.from(PROLOGUE + xml), isWhole);
    return part;
  }

  const sheets = new Map<Key, { part: ZipDeflate; rowCount: number }>();
  function add(key: Key, rows: Row[], look: keyof typeof STYLES = 'plain'): void {
    const sheet = sheets.get(key)!;
    if (sheet.rowCount + rows.length > MAX_SHEET_ROWS) throw new Refusal('workbook_too_long');
    const xml = rows.map((row) => {
      const number = ++sheet.rowCount;
      return `<row r="${number}">${row.map((cell, at) => cellXml(cell, columnName(at) + number, look)).join('')}</row>`;
    });
    sheet.part.push(Buffer.from(xml.join('')));
  }

  const keys = Object.keys(layouts) as Key[];
  for (const [path, xml] of Object.entries(frame(keys.map((key) => layouts[key].name)))) open(path, xml, true);
  for (const key of new Set([longest, ...keys])) {
    const { headings } = layouts[key];
    const part = open(`xl/worksheets/sheet${keys.indexOf(key) + 1}.xml`, sheetStart(layouts[key]), false);
    sheets.set(key, { part, rowCount: 0 });
    if (headings) add(key, [headings], 'heading');
  }

  async function end(): Promise<Buffer> {
    for (const { part } of sheets.values()) part.push(Buffer.from(SHEET_END), true);
    zip.end();
    const error = await ended;
    if (error) throw error;
    return take();
  }
  return { add, take, end };
}
