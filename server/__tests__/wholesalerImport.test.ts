import { strToU8, unzipSync, zipSync, strFromU8 } from 'fflate';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { wholesalers } from '../db/schema/wholesalers';
import { fileForm } from './support/client';
import { workbook } from './support/spreadsheets';
import { useServer } from './support/server';

const server = useServer();
beforeEach(() => server.services.db.delete(wholesalers).execute());

const upload = (bytes, headers?) =>
  server.operator.send('POST', '/wholesalers/import', fileForm(bytes, 'list'), headers);
const ask = (query, bytes) => server.operator.send('POST', `/wholesalers/import?${query}`, fileForm(bytes, 'list'));
const listed = async () => (await server.operator.get('/wholesalers?includeInactive=true')).items;
const csv = (rows, separator = ',', end = '\r\n') => rows.map((row) => row.join(separator)).join(end) + end;
const xlsx = (rows) => writeXlsxFile(rows).toBuffer();
const counts = (created, updated, unchanged, merged = 0) => ({
  status: 200,
  body: { created, updated, unchanged, merged },
});

const HEADER = ['상호', '시장', '사업자등록번호', '제휴', '전화번호'];
const ROSE = ['장미상회', '양재', '123-45-67891', 'Y', '010-0000-0000'];
const TULIP = ['튤립똠농원', '남대문', '', 'N', ''];
const TABLE = [HEADER, ROSE, TULIP];
const ENGLISH = [['Name', 'market_name', 'Biz Reg No', 'isPartner', 'phone'], ROSE, TULIP];
const withRose = (index, cell) => [HEADER, ROSE.with(index, cell), TULIP];

describe('a file as people save it gives the same wholesalers', () => {
  test.each(
    Object.entries({
      'UTF-8': () => csv(TABLE),
      'a byte-order mark': () => `\ufeff${csv(TABLE)}`,
      CP949: () => iconv.encode(csv(TABLE), 'cp949'),
      'CP949 under English headers': () => iconv.encode(csv(ENGLISH), 'cp949'),
      'UTF-16 with tabs': () => iconv.encode(csv(TABLE, '\t'), 'utf16le', { addBOM: true }),
      'semicolons and a sep line': () => `sep=;\n${csv(TABLE, ';')}`,
      'a Mac': () => csv(TABLE, ',', '\r').normalize('NFD'),
      'quotes and padding': () =>
        csv(
          TABLE.map((row) => row.map((cell) => `"${cell}"`)),
          ' , ',
        ),
      'another order': () => csv(TABLE.map((row) => row.toReversed())),
      'a title, blanks, the header again, a total and a note': () =>
        csv([['도매상'], [], HEADER, ROSE, ['', ''], HEADER, TULIP, ['-----'], ['합계', '2'], ['※ 1월 기준']]),
      'a row twice': () => csv([...TABLE, ROSE, ['장미 상회', '양재']]),
      'decorated headers': () => csv([['상호*', '시장명', '사업자 등록번호', '제휴 여부(O/X)', '연락처'], ROSE, TULIP]),
      'a dash for none': () => csv([HEADER, ROSE, TULIP.with(2, '-')]),
      ...Object.fromEntries(['o', '예', 'TRUE', 'Ｙ'].map((yes) => [yes, () => csv(withRose(3, yes))])),
      ...Object.fromEntries(
        ['1234567891.0', '"1,234,567,891"', '1.234567891E+09', '="1234567891"', '１２３ ４５ ６７８９１'].map(
          (number) => [number, () => csv(withRose(2, number))],
        ),
      ),
      'xlsx with numbers and booleans': () =>
        xlsx([
          ['거래처 목록'],
          [],
          [null, ...HEADER],
          [null, ...ROSE.with(2, 1234567891).with(3, true)],
          [null, ...TULIP],
        ]),
      xls: () => workbook(TABLE, 'xls'),
      "Excel's XML": () => workbook(TABLE, 'xlml'),
      'an HTML table in CP949': () => iconv.encode(workbook(TABLE, 'html').toString(), 'cp949'),
      'a note before the name': () =>
        csv([
          ['비고', ...HEADER],
          ['', ...ROSE],
          ['※ 현금만', ...TULIP],
        ]),
      'xlsx with a sheet for each market': () =>
        xlsx([
          { sheet: '안내', data: [['읽어 주세요']] },
          { sheet: '양재', data: [HEADER, ROSE] },
          { sheet: '남대문', data: [HEADER, TULIP] },
        ]),
    }),
  )('%s', async (_name, make) => {
    const file = await make();
    expect(await upload(file)).toMatchObject(counts(2, 0, 0));
    expect(await listed()).toMatchObject([
      { name: '장미상회', marketName: '양재', bizRegNo: '1234567891', isPartner: true, phone: '010-0000-0000' },
      { name: '튤립똠농원', marketName: '남대문', bizRegNo: null, isPartner: false, phone: null },
    ]);
    expect(await upload(file)).toMatchObject(counts(0, 0, 2));
  });

  test('a phone number gets back its zero, and unknown columns are named', async () => {
    const { body } = await upload(
      await xlsx([
        ['상호', '전화', '비고'],
        ['가', 1000000000, '메모'],
        ['나', 15880000],
      ]),
    );
    expect(body.ignoredColumns).toEqual(['비고']);
    expect((await listed()).map(({ phone }) => phone)).toEqual(['01000000000', '15880000']);
  });
});

describe("other programs' lists", () => {
  test.each(['xlsx', 'xls', 'html'])('a market merged down its rows holds for each, in %s', async (type) => {
    const rows = [
      ['시장', '상호'],
      ['양재', '가'],
      [null, '나'],
      ['남대문', '다'],
      [null, '나'],
    ];
    expect(await upload(workbook(rows, type, ['A2:A3', 'A4:A5']))).toMatchObject(counts(4, 0, 0));
    const places = (await listed()).map(({ name, marketName }) => name + marketName);
    expect(places.sort()).toEqual(['가양재', '나남대문', '나양재', '다남대문']);
  });

  test("Hometax's has the downloader above the header, and a row for each contact", async () => {
    const rows = [
      ['사업자등록번호', '111-11-11119', '상호', '우리회사', '대표자명', '김우리'],
      ['거래처등록번호', '거래처상호', '대표자명', '성명', '전화번호', '휴대전화번호', '구분'],
      ['123-45-67891', '장미상회', '홍길동', '이담당', '', '010-0000-0001', '주담당자'],
      ['123-45-67891', '장미상회', '홍길동', '박담당', '', '010-0000-0002', '부담당자'],
    ];
    await upload(workbook(rows, 'xls'));
    expect(await listed()).toMatchObject([
      { name: '장미상회', bizRegNo: '1234567891', representative: '홍길동', phone: '010-0000-0001' },
    ]);
  });

  test("이카운트's has a code that may be the number, and ends with the time", async () => {
    const { body } = await upload(
      csv([
        ['거래처코드', '거래처명', '주소1', '전화번호', '핸드폰번호', '사용구분'],
        ['1234567891', '가', '서울', '02-000-0000', '010-0000-0001', 'YES'],
        ['00017', '나', '', '', '010-0000-0002', 'NO'],
        ['2026/03/02 (월) 오전 9:00:00'],
      ]),
    );
    expect(body.rows.at(-1)).toMatchObject({ row: 4, outcome: 'skipped', reason: 'note' });
    expect(await listed()).toMatchObject([
      { bizRegNo: '1234567891', address: '서울', phone: '02-000-0000', active: true },
      { bizRegNo: null, phone: '010-0000-0002', active: false },
    ]);
  });

  test('a name alone is a wholesaler, and a second e-mail address is named as left out', async () => {
    const { body } = await upload('상호,시장,이메일\n가,양재,a@example.com; b@example.com\n나');
    expect(body.rows[0].leftOut).toEqual(['b@example.com']);
    expect(await listed()).toMatchObject([{ email: 'a@example.com' }, { name: '나', marketName: '' }]);
  });
});

describe('importing again', () => {
  beforeEach(() => upload(csv(TABLE)));

  test('a preview names each change and writes nothing, and only what it showed is applied', async () => {
    const file = csv([HEADER, ROSE.with(0, '백합상회'), ['새상회', '양재'], ['※ 현금만']]);
    const before = await listed();
    const { body: preview } = await ask('preview=true', file);
    expect(preview.rows).toMatchObject([
      { row: 3, outcome: 'added', name: '새상회' },
      { row: 2, outcome: 'changed', changes: [{ field: 'name', from: '장미상회', to: '백합상회' }] },
      { row: 4, outcome: 'skipped', name: '※ 현금만' },
    ]);
    expect(await listed()).toEqual(before);

    const setPhone = (phone) => server.operator.patch(`/wholesalers/${before[0].id}`, { phone });
    const apply = () => ask(`previewKey=${preview.previewKey}`, file);
    await setPhone('02-111-1111');
    expect((await apply()).body.code).toBe('import_outdated');
    await setPhone(before[0].phone);
    expect(await apply()).toMatchObject(counts(1, 1, 0));
    expect(await apply()).toMatchObject(counts(0, 0, 2));
  });

  test('never blanks a field or revives an inactive wholesaler', async () => {
    const [rose] = await listed();
    await server.operator.patch(`/wholesalers/${rose.id}`, { active: false });
    expect(
      await upload(
        csv([
          ['상호', '전화', '대표자'],
          ['장미상회', '', '홍길동'],
        ]),
      ),
    ).toMatchObject(counts(0, 1, 0));
    expect((await listed())[0]).toEqual({ ...rose, active: false, representative: '홍길동' });
  });

  test('follows a wholesaler by its number when it is renamed or moves, and gives one its number', async () => {
    const ids = (await listed()).map(({ id }) => id);
    expect(await upload(csv([HEADER, ROSE.with(0, '장미플라워'), TULIP.with(2, '1111111119')]))).toMatchObject(
      counts(0, 2, 0),
    );
    expect(await upload(csv([HEADER, ROSE.with(1, '고속터미널')]))).toMatchObject(counts(0, 1, 0));
    expect((await listed()).map(({ id }) => id)).toEqual(ids);
  });

  test("adds a business's second wholesaler, and a namesake with another number", async () => {
    const file = csv([HEADER, ROSE.with(1, '남대문'), ROSE, ROSE.with(2, '1111111119')]);
    expect(await upload(file)).toMatchObject(counts(2, 0, 1));
    expect(await upload(file)).toMatchObject(counts(0, 0, 3));
    expect((await upload('상호\n장미상회')).body.fields).toEqual({
      'rows.2': expect.stringContaining('more than one'),
    });
  });

  test('does not bring back a merged wholesaler', async () => {
    const [rose, tulip] = await listed();
    await server.operator.post(`/wholesalers/${tulip.id}/merge`, { intoId: rose.id });
    expect(await upload(csv(TABLE))).toMatchObject(counts(0, 0, 1, 1));
    expect(await listed()).toEqual([rose]);
  });

  test('at the same moment makes no duplicates', async () => {
    await Promise.all([1, 2].map(() => upload('상호,시장\n새상회,양재')));
    expect(await listed()).toHaveLength(3);
  });
});

describe('refusals', () => {
  test('every bad row is named with its cause, and nothing is imported', async () => {
    const { status, body } = await upload(
      csv([
        ['제목'],
        HEADER,
        ROSE,
        [],
        ['가', '양재', '1234567890', '아마'],
        ['나', '양재', '', 'Y'],
        ['', '양재'],
        ['다', '양재', '1.23E+09'],
        ROSE.with(3, 'N'),
        ['라', '양재', '1234567891'],
        ['마', '바', '양재', '', 'N', '02'],
      ]),
    );
    expect(status).toBe(400);
    expect(body.message).toContain('Row 3');
    expect(body.fields).toEqual({
      'rows.3.bizRegNo': expect.stringContaining('Row 10 has the same registration number'),
      'rows.5.bizRegNo': 'Row 5, 사업자등록번호 “1234567890”: Check the registration number.',
      'rows.5.isPartner': expect.stringContaining('Write Y or N'),
      'rows.6.bizRegNo': expect.stringContaining('A partner needs'),
      'rows.7.name': 'Row 7, 상호: This is required.',
      'rows.8.bizRegNo': expect.stringContaining('rounded'),
      'rows.9.isPartner': expect.stringContaining('Row 3 is the same wholesaler'),
      'rows.10.bizRegNo': expect.stringContaining('Row 3 has the same registration number'),
      'rows.11': expect.stringContaining('more cells'),
    });
    expect(await listed()).toEqual([]);
  });

  test('in Korean, with the sheet', async () => {
    const file = await xlsx([
      { sheet: '가', data: TABLE },
      { sheet: '나', data: [HEADER, [], ['다', '양재', 12]] },
    ]);
    const { body } = await upload(file, { 'accept-language': 'ko' });
    expect(Object.values(body.fields)).toEqual(['[나] 3행, 사업자등록번호 “12”: 사업자등록번호를 확인해 주세요.']);
  });

  const manyRows = (count) =>
    csv([['상호', '시장'], ...Array.from({ length: count }, (_, index) => [`상회${index}`, '양재'])]);

  async function withSheet(change) {
    const parts = unzipSync(await xlsx(TABLE));
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]))) }, { level: 1 });
  }

  test.each([
    ['an empty file', () => '', 'file_required'],
    ['no header', () => csv([ROSE, TULIP]), 'import_no_header'],
    ['only a header', () => csv([HEADER]), 'import_no_rows'],
    ['a column twice', () => '상호,시장,상호\n가,나,다', 'import_column_repeated'],
    ['an open quote', () => '상호,시장\n"가,양재\n나,양재', 'import_open_quote'],
    ['the start of an xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_unreadable'],
    ['half an xlsx', async () => (await xlsx(TABLE)).subarray(0, 900), 'import_unreadable'],
    ['another zip', () => zipSync({ 'a.txt': strToU8('a') }), 'import_unreadable'],
    ['over 2 MB', () => 'a'.repeat(2 ** 21 + 1), 'file_too_large'],
    ['5,001 rows', () => manyRows(5001), 'import_too_large'],
    ['a zip bomb', () => withSheet((xml) => xml + ' '.repeat(2 ** 25)), 'import_too_large'],
    [
      'a cell in the far corner',
      () => withSheet((xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&')),
      'import_too_large',
    ],
  ])('%s', async (_name, make, code) => {
    expect((await upload(await make())).body.code).toBe(code);
    expect(await listed()).toEqual([]);
  });

  test('5,000 rows are within the limit', async () => {
    expect(await upload(manyRows(5000))).toMatchObject(counts(5000, 0, 0));
  });
});
