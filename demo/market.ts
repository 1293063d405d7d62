// Every business here is made up, and so is every registration number.
import { bizRegNoCheckDigit } from '@flower/domain/bizRegNo';
import { shiftDate } from '@flower/domain/dates';
import type { TaxType } from '@flower/domain/money';
import type { ShopInput } from '@flower/domain/shops';
import type { Unit } from '@flower/domain/units';
import type { WholesalerInput } from '@flower/domain/wholesalers';
import type { Random } from './random';

export function madeUpBizRegNo(serial: number): string {
  const nine = String(999_100_001 + serial + Math.floor(serial / 9999));
  return nine + bizRegNoCheckDigit(nine);
}

const USUAL_PRICES = {
  장미: 12_000,
  국화: 7000,
  소국: 4000,
  거베라: 6000,
  프리지아: 5000,
  리시안셔스: 13_000,
  튤립: 14_000,
  수국: 5000,
  안개: 11_000,
  카네이션: 10_000,
  라넌큘러스: 12_000,
  유칼립투스: 6000,
  루스커스: 4000,
  포장지: 8000,
  리본: 3500,
  플로랄폼: 22_000,
  화병: 9000,
};
type Item = keyof typeof USUAL_PRICES;
export const ITEMS = Object.keys(USUAL_PRICES) as Item[];

const OTHER_UNITS: Record<string, Unit> = { 수국: '대', 포장지: '묶음', 리본: '롤', 플로랄폼: '박스', 화병: '개' };
export const unitOf = (itemName: string): Unit => OTHER_UNITS[itemName] ?? '단';

export interface Wholesaler {
  details: WholesalerInput & { bizRegNo: string; defaultTaxType: TaxType };
  sells: Item[];
  priceLevel: number;
}

const WHOLESALER_ROWS: [
  name: string,
  market: string,
  isPartner: boolean,
  taxType: TaxType,
  priceLevel: number,
  sells: Item[],
][] = [
  ['장미상회', '고속터미널', true, 'exempt', 1, ['장미', '수국', '안개', '리시안셔스']],
  ['푸른들원예', '양재', true, 'exempt', 0.9, ['장미', '국화', '소국', '카네이션', '거베라']],
  ['봄날화훼', '고속터미널', false, 'exempt', 1.12, ['장미', '튤립', '프리지아', '라넌큘러스', '수국']],
  ['초록소재', '양재', true, 'exempt', 1, ['유칼립투스', '루스커스', '안개']],
  ['남문꽃도매', '남대문', false, 'exempt', 0.95, ['카네이션', '거베라', '리시안셔스', '프리지아']],
  ['고운포장자재', '고속터미널', true, 'taxable', 1, ['포장지', '리본', '플로랄폼', '화병']],
];

export const WHOLESALERS: Wholesaler[] = WHOLESALER_ROWS.map(
  ([name, marketName, isPartner, defaultTaxType, priceLevel, sells], index) => ({
    sells,
    priceLevel,
    details: {
      name,
      marketName,
      isPartner,
      defaultTaxType,
      bizRegNo: madeUpBizRegNo(index),
      representative: '홍길동',
      address: `서울 ${marketName} 꽃시장 ${101 + index * 7}호`,
      businessType: '도매',
      businessItem: defaultTaxType === 'exempt' ? '생화' : '화훼 자재',
      phone: `02-000-010${index}`,
    },
  }),
);

export function shopDetails(name: string, serial: number, email: string): Omit<ShopInput, 'certPhotoUrl'> {
  return {
    name,
    representative: '홍길순',
    bizRegNo: madeUpBizRegNo(100 + serial),
    invoiceEmail: email,
    address: `서울 예시구 꽃길 ${serial + 1}`,
    businessType: '소매',
    businessItem: '생화',
  };
}

/** How busy each month is: graduations fill February, and Parents' and Teachers' Day fill May. */
const SEASON = [1, 1.7, 1.2, 1, 2.2, 0.8, 0.6, 0.6, 0.9, 1, 1.1, 1.3];

export interface Purchase {
  wholesaler: Wholesaler;
  date: string;
  lines: { itemName: string; quantity: number; unitPrice: number; amount: number }[];
}

export function purchaseAt(wholesaler: Wholesaler, date: string, random: Random): Purchase {
  const season = SEASON[Number(date.slice(5, 7)) - 1]!;
  const bought = wholesaler.sells.filter(() => random.chance(0.6));
  const lines = (bought.length > 0 ? bought : [random.pick(wholesaler.sells)]).map((itemName) => {
    const price = USUAL_PRICES[itemName] * wholesaler.priceLevel * (0.8 + season / 5) * random.between(0.9, 1.1);
    const unitPrice = Math.round(price / 500) * 500;
    const quantity = Math.ceil(random.between(0.5, 5) * season);
    return { itemName, quantity, unitPrice, amount: quantity * unitPrice };
  });
  return { wholesaler, date, lines };
}

/** A trip to the market every four days up to `lastDate`, oldest first. */
export function marketTrips(lastDate: string, days: number, random: Random): Purchase[] {
  const purchases: Purchase[] = [];
  for (let daysAgo = days - (days % 4); daysAgo >= 0; daysAgo -= 4) {
    const visited = WHOLESALERS.filter((_, rank) => random.chance(0.8 - rank * 0.11));
    purchases.push(...visited.map((wholesaler) => purchaseAt(wholesaler, shiftDate(lastDate, -daysAgo), random)));
  }
  return purchases;
}
