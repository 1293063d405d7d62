import type { ProblemTable } from './problem';

export const wholesalerProblems = {
  unknown_wholesaler: { status: 400, en: 'This wholesaler does not exist.', ko: '등록되지 않은 도매상이에요.' },
  partner_needs_biz_reg_no: {
    status: 400,
    en: 'A partner needs a registration number.',
    ko: '제휴 도매상은 사업자등록번호가 필요해요.',
  },
  wholesaler_exists: {
    status: 409,
    en: 'This market already has a wholesaler of this name.',
    ko: '이 시장에 같은 이름의 도매상이 이미 있어요.',
  },
  wholesaler_exists_inactive: {
    status: 409,
    en: 'This market has an inactive wholesaler of this name. Make it active again.',
    ko: '이 시장에 같은 이름의 도매상이 사용 중지되어 있어요. 그 도매상을 다시 사용해 주세요.',
  },
  wholesaler_merged: {
    status: 409,
    en: 'This wholesaler has been merged into another.',
    ko: '이미 다른 도매상에 합쳐진 도매상이에요.',
  },
  merge_into_itself: {
    status: 409,
    en: 'Choose a different wholesaler to merge into.',
    ko: '합칠 대상으로 다른 도매상을 골라 주세요.',
  },
  merge_numbers_differ: {
    status: 409,
    en: 'Their registration numbers differ, so they are two businesses and cannot be merged.',
    ko: '사업자등록번호가 서로 달라 합칠 수 없어요.',
  },
  merge_running: {
    status: 409,
    en: 'An earlier merge of one of them is still moving records. Try again when it has finished.',
    ko: '앞서 합친 도매상의 기록을 아직 옮기고 있어요. 끝난 뒤에 다시 해 주세요.',
  },
  import_outdated: {
    status: 409,
    en: 'The wholesalers changed after the preview, so nothing was imported. Check the preview again.',
    ko: '미리 본 뒤에 도매상 정보가 바뀌어서 가져오지 않았어요. 바뀔 내용을 다시 확인해 주세요.',
  },
  import_unreadable: {
    status: 415,
    en: '{file}The file is damaged, has a password or is no spreadsheet. Download it again, or save it as xlsx or CSV.',
    ko: '{file}파일이 손상됐거나, 암호가 있거나, 엑셀 파일이 아니에요. 다시 내려받거나 xlsx 또는 CSV로 저장해 주세요.',
  },
  import_too_large: {
    status: 413,
    en: '{file}One import takes at most {rows} rows. Remove other sheets and stray cells, or split it.',
    ko: '{file}한 번에 {rows}줄까지 가져올 수 있어요. 다른 시트와 필요 없는 칸을 지우거나 나눠서 올려 주세요.',
  },
  import_no_header: {
    status: 400,
    en: 'No header row was found. The file needs a column headed “name” or “상호”.',
    ko: '제목 줄을 찾지 못했어요. “상호” 또는 “name” 열이 있어야 해요.',
  },
  import_no_rows: {
    status: 400,
    en: 'There are no wholesalers below the header row.',
    ko: '제목 줄 아래에 도매상이 없어요.',
  },
  import_column_repeated: {
    status: 400,
    en: 'Two columns are headed “{column}”. Remove or rename one.',
    ko: '“{column}” 열이 두 개예요. 하나를 지우거나 이름을 바꿔 주세요.',
  },
  import_open_quote: {
    status: 400,
    en: '{file}A quotation mark in row {row} is out of place or never closed.',
    ko: '{file}{row}행의 따옴표가 닫히지 않았거나 위치가 맞지 않아요.',
  },
  import_bad_rows: {
    status: 400,
    en: 'Nothing was imported. Problems to fix: {count}. {first}',
    ko: '아무것도 가져오지 않았어요. 고칠 곳이 {count}군데 있어요. {first}',
  },
  import_row: { status: 400, en: '{sheet}Row {row}{cell}: {cause}', ko: '{sheet}{row}행{cell}: {cause}' },
  import_not_yes_or_no: {
    status: 400,
    en: 'Write Y or N (or O/X, 예/아니오, true/false).',
    ko: 'Y 또는 N(O/X, 예/아니오, true/false)으로 적어 주세요.',
  },
  import_not_tax_type: {
    status: 400,
    en: 'Write exempt or taxable (면세 or 과세).',
    ko: '면세 또는 과세로 적어 주세요.',
  },
  import_digits_lost: {
    status: 400,
    en: 'The spreadsheet rounded this number. Format the column as text and type it again.',
    ko: '엑셀이 숫자를 반올림했어요. 열 서식을 텍스트로 바꾸고 다시 입력해 주세요.',
  },
  import_garbled: {
    status: 400,
    en: 'The text is garbled. Save the file as xlsx or as CSV UTF-8.',
    ko: '글자가 깨져 있어요. xlsx나 CSV UTF-8로 저장해 주세요.',
  },
  import_extra_cells: {
    status: 400,
    en: 'The row has more cells than the header. Put quotation marks around a value that holds the separator.',
    ko: '제목 줄보다 칸이 많아요. 구분 기호가 든 값은 따옴표로 감싸 주세요.',
  },
  import_rows_disagree: {
    status: 400,
    en: 'Row {other} is the same wholesaler, with a different value.',
    ko: '{other}행과 같은 도매상인데 값이 달라요.',
  },
  import_number_repeated: {
    status: 400,
    en: 'Row {other} has the same registration number and market, under another name.',
    ko: '{other}행과 사업자등록번호, 시장이 같은데 상호가 달라요.',
  },
  import_ambiguous: {
    status: 400,
    en: 'This could be more than one wholesaler. Give its name, market and registration number as listed.',
    ko: '해당하는 도매상이 여러 곳이에요. 상호, 시장, 사업자등록번호를 목록과 같게 적어 주세요.',
  },
} satisfies ProblemTable;
