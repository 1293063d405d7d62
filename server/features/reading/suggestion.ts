import { seoulDate } from '@flower/domain/dates';
import { UNREADABLE_ITEM } from '@flower/domain/entry';
import { draftOf } from '@flower/domain/entryDraft';
import { nameItems, type Sale } from '@flower/domain/reading/items';
import { readPaper } from '@flower/domain/reading/paper';
import type { Reading, ReadLine } from '@flower/domain/reading/reading';
import { findWholesaler, type Clues, type KnownWholesaler } from '@flower/domain/reading/wholesaler';
import { isWaiting, sheetsOf, type ReceiptDetail, type ReceiptLine } from '@flower/domain/receipts';
import { and, count, desc, eq, gt, inArray, max, ne, or, sql } from 'drizzle-orm';
import { SYSTEM } from '../../core/actors';
import { countOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { found } from '../../db/results';
import { sheetReadings } from '../../db/schema/readings';
import { receiptLines, receipts } from '../../db/schema/receipts';
import { shops } from '../../db/schema/shops';
import { wholesalers } from '../../db/schema/wholesalers';
import { readReceipt } from '../../ledger/receipts/read';
import { isCountedReceipt } from '../../ledger/receipts/states';
import { ofWholesaler, resolveWholesaler } from '../../ledger/wholesalers/directory';

const RECENT_RECEIPTS = 100;

/** Those that any clue fits. A merged one's old pads still stand for the one that took its place. */
async function wholesalersFitting(db: Db, { bizRegNos, phones, names }: Clues): Promise<KnownWholesaler[]> {
  const { id, mergedInto, name, bizRegNo, phone, active } = wholesalers;
  const fits = or(
    inArray(bizRegNo, [...bizRegNos.keys()]),
    inArray(sql`translate(${phone}, '-.() ', '')`, [...phones.keys()]),
    inArray(sql`lower(replace(${name}, ' ', ''))`, [...names.keys()].slice(0, 1000)),
  );
  return db
    .select({ id: sql<string>`coalesce(${mergedInto}, ${id})`, name, bizRegNo, phone })
    .from(wholesalers)
    .where(and(fits, sql`(${active} or ${mergedInto} is not null)`));
}

/** What this shop buys there comes first, then the latest, then the most frequent. */
function recentSales(db: Db, wholesalerId: string, { id, shopId }: ReceiptDetail): Promise<Sale[]> {
  const recent = db
    .select({ id: receipts.id, date: receipts.purchaseDate })
    .from(receipts)
    .where(and(ofWholesaler(receipts.wholesalerId, wholesalerId), isCountedReceipt, ne(receipts.id, id)))
    .orderBy(desc(receipts.purchaseDate))
    .limit(RECENT_RECEIPTS)
    .as('recent');
  const { itemName, unit, amount, printedAmount, quantity } = receiptLines;
  const unitPrice = sql<number>`round(coalesce(${printedAmount}, ${amount}) / coalesce(nullif(${quantity}, 0), 1))`;
  return db
    .select({ itemName, unit, unitPrice })
    .from(recent)
    .innerJoin(receiptLines, eq(receiptLines.receiptId, recent.id))
    .where(and(ne(itemName, UNREADABLE_ITEM), gt(amount, 0)))
    .groupBy(itemName, unit, unitPrice)
    .orderBy(desc(countOf(eq(receiptLines.shopId, shopId))), desc(max(recent.date)), desc(count()), itemName);
}

/** The rest of a split paper has the lines that its other half did not take. */
function without(lines: ReadLine[], entered: ReceiptLine[] = []): ReadLine[] {
  return entered.reduce((rest, { printedAmount, amount }) => {
    const taken = rest.find((line) => line.amount === (printedAmount ?? amount));
    return rest.filter((line) => line !== taken);
  }, lines);
}

const NOTHING = {
  wholesalerId: null,
  wholesalerName: null,
  purchaseDate: null,
  vatIncluded: null,
  lines: [],
  marks: { wholesalerId: null, purchaseDate: null },
};

/** Made afresh from the stored words, so that it follows the receipt's sheets, the directory and the latest sales. */
export async function suggestEntry(db: Db, receipt: ReceiptDetail, chosenWholesalerId?: string): Promise<Reading> {
  const stored = await db.select().from(sheetReadings).where(eq(sheetReadings.receiptId, receipt.id));
  const pages = sheetsOf(receipt).map((url) => stored.find(({ photoUrl }) => photoUrl === url)?.page);
  const sheets = sheetsOf(receipt).map((url, index) => ({ url, turn: pages[index]?.turn ?? 0 }));
  // Lines from only some of the sheets would pass for the whole paper.
  if (!pages.every((page) => !!page))
    return { ...NOTHING, sheets, status: isWaiting(receipt) && !pages.includes(null) ? 'waiting' : 'failed' };

  const [shop] = await db
    .select({ name: shops.name, bizRegNo: shops.bizRegNo })
    .from(shops)
    .where(eq(shops.id, receipt.shopId));
  const paper = readPaper(pages, {
    shop: found(shop),
    near: draftOf(receipt).dateNear,
    latest: seoulDate(receipt.createdAt),
  });
  const named = findWholesaler(paper.clues, await wholesalersFitting(db, paper.clues));
  const wholesaler = named && (await resolveWholesaler(db, named.wholesaler.id));
  const sellerId = chosenWholesalerId ?? wholesaler?.id ?? receipt.wholesalerId;
  const otherHalf = receipt.otherHalf && (await readReceipt(db, SYSTEM, receipt.otherHalf.id));
  const lines = without(paper.lines, otherHalf?.lines);
  return {
    status: 'done',
    wholesalerId: wholesaler?.id ?? null,
    wholesalerName: wholesaler?.name ?? null,
    purchaseDate: paper.dated?.date ?? null,
    vatIncluded: paper.vatIncluded,
    lines: nameItems(lines, sellerId && lines.length > 0 ? await recentSales(db, sellerId, receipt) : []),
    marks: { wholesalerId: named?.mark ?? null, purchaseDate: paper.dated?.mark ?? null },
    sheets,
  };
}
