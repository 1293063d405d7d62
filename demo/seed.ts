import { monthOf, seoulDate, shiftDate, shiftMonth, thisMonth } from '@flower/domain/dates';
import type { Receipt } from '@flower/domain/receipts';
import { closeOldMonths, halfCloseLastMonth } from './closing';
import { marketTrips, purchaseAt, shopDetails, WHOLESALERS, type Purchase, type Wholesaler } from './market';
import { enter, mailIn, photograph, say, signedIn, signUp, type Owner, type Person } from './people';
import { seededRandom } from './random';

export const DEMO_OPERATOR = 'operator@example.com';
export const DEMO_OWNER = 'owner@example.com';
/** Shops that joined last month, by their owners' sign-ins. */
export const NEWER_SHOPS = { 'owner2@example.com': '달빛플라워', 'owner3@example.com': '모퉁이꽃방' };

const AT_ONCE = 4;
const random = seededRandom(20_270_106);

/** A line is entered with a zero too many, its owner says so, and it is put right. */
async function mistypeAndCorrect(operator: Person, owner: Owner, receipt: Receipt, purchase: Purchase): Promise<void> {
  const line = purchase.lines[0]!;
  const mistyped = { ...line, quantity: line.quantity * 10, amount: line.amount * 10 };
  await enter(operator, receipt, { ...purchase, lines: purchase.lines.with(0, mistyped) });
  await owner.api.post(`/receipts/${receipt.id}/complaint`, { text: `${line.itemName} 수량에 0이 하나 더 붙었어요.` });
  await enter(operator, receipt, purchase);
}

/** Fills an empty server through its API, as the people in it would have. Gives the path of a wholesaler's page. */
export async function seedDemo(url: string, password: string, days: number): Promise<string> {
  const operator = await signedIn(url, '/auth/login', { email: DEMO_OPERATOR, password });
  const wholesalerIds = new Map<Wholesaler, string>();
  for (const [index, wholesaler] of WHOLESALERS.entries()) {
    const details = { ...wholesaler.details, email: `wholesaler${index + 1}@example.com` };
    wholesalerIds.set(wholesaler, (await operator.api.post('/wholesalers', details)).data.id);
  }

  async function openShop(name: string, serial: number, email: string): Promise<Owner> {
    const owner = await signUp(url, password, shopDetails(name, serial, email), random);
    await operator.api.post(`/shops/${owner.shopId}/review`, { status: 'verified' });
    return owner;
  }
  const capture = (owner: Owner, sheets: Purchase[], note?: string): Promise<Receipt> =>
    photograph(owner, sheets, { wholesalerId: wholesalerIds.get(sheets[0]!.wholesaler), note }, random);
  async function register(owner: Owner, purchases: Purchase[]): Promise<void> {
    for (let start = 0; start < purchases.length; start += AT_ONCE) {
      const some = purchases.slice(start, start + AT_ONCE);
      await Promise.all(some.map(async (purchase) => enter(operator, await capture(owner, [purchase]), purchase)));
    }
  }

  const yesterday = shiftDate(seoulDate(), -1);
  const owner = await openShop('새벽꽃집', 0, DEMO_OWNER);
  const purchases = marketTrips(yesterday, days, random);
  await register(owner, purchases);
  await closeOldMonths(
    operator,
    owner,
    purchases.map(({ date }) => monthOf(date)),
  );

  const newcomers: Owner[] = [];
  for (const [index, [email, name]] of Object.entries(NEWER_SHOPS).entries()) {
    const firstTrip = `${shiftMonth(thisMonth(), -1)}-${12 + index * 7}`;
    const newcomer = await openShop(name, index + 2, email);
    newcomers.push(newcomer);
    await register(
      newcomer,
      WHOLESALERS.map((wholesaler) => purchaseAt(wholesaler, firstTrip, random)),
    );
  }

  const sheets = [1, 2].map(() => purchaseAt(WHOLESALERS[2]!, yesterday, random));
  const wedding = await capture(owner, sheets, '주말 예식 장식용. 더 사느라 두 장이 됐어요.');
  await enter(operator, wedding, { ...sheets[0]!, lines: sheets.flatMap(({ lines }) => lines) });

  await say(owner, owner, '발행된 계산서는 어디서 볼 수 있나요?');
  await say(operator, owner, '계산서 탭에 있어요. 전자계산서는 www.hometax.go.kr에서도 조회돼요.');
  const disputed = purchaseAt(WHOLESALERS[1]!, yesterday, random);
  await mistypeAndCorrect(operator, owner, await capture(owner, [disputed]), disputed);

  const applicant = await signUp(url, password, shopDetails('들꽃화원', 1, 'applicant@example.com'), random);
  await say(applicant, applicant, '방금 가입했어요. 확인은 얼마나 걸리나요?');

  const pagePath = await halfCloseLastMonth(operator);
  // This morning's receipts wait in the operators' queue.
  for (const wholesaler of WHOLESALERS) await capture(owner, [purchaseAt(wholesaler, seoulDate(), random)]);
  const oldTrip = `${shiftMonth(thisMonth(), -2)}-10`;
  const box = WHOLESALERS.map((wholesaler) => purchaseAt(wholesaler, oldTrip, random));
  await mailIn(operator, newcomers[0]!, box, random);
  return pagePath;
}
