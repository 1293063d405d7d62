// An owner and two operators work on known papers at once, each from what she last read.
import { probableDuplicates } from '@flower/domain/duplicates';
import { priceEntry } from '@flower/domain/entry';
import { isCounted, isLive, isUnderReview, isWaiting, needsRetake } from '@flower/domain/receipts';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { addWholesaler, entryBody, newPhoto, signIn, uploadedReceipt, verifiedOwner } from './support/client';
import { useServer } from './support/server';

const SEEDS = (process.env.SEEDS ?? '1,2,3').split(',');
const ROUNDS = 50;
const PAPERS = 4;

const server = useServer();

/** Each person has her own series of choices, so that they do not depend on whose call is answered first. */
function picker(seed) {
  let drawn = 0;
  return (options) =>
    options[createHash('sha256').update(`${seed}/${drawn++}`).digest().readUInt32BE() % options.length];
}

/** A colleague may have got there first. Any other failure is a fault. */
async function attempt(person, method, path, body?) {
  const reply = await person.send(method, path, body);
  expect([200, 404, 409], `${method} ${path}: ${JSON.stringify(reply.body)}`).toContain(reply.status);
  return reply;
}

async function setUp() {
  const owner = await verifiedOwner(server.operator);
  const spelling = async () => (await addWholesaler(server.operator, { bizRegNo: null })).id;
  const papers = [];
  for (let n = 1; n <= PAPERS; n++) {
    papers.push({
      purchaseDate: `2026-05-0${n}`,
      spellings: [await spelling(), await spelling()],
      goods: {
        exempt: { itemName: '장미', amount: 30_000 + n },
        ...(n % 2 && { taxable: { itemName: '화병', amount: 10_000 + n } }),
      },
      // Some are sent again as one file, and the others photographed anew.
      file: n <= PAPERS / 2 ? await newPhoto() : undefined,
      copies: 0,
    });
  }
  const byPhoto = new Map();
  return {
    owner,
    papers,
    paperOf: ({ photoUrl }) => byPhoto.get(photoUrl),
    receipts: async () => (await owner.get('/receipts?limit=200')).items,
    photograph: async (paper) => {
      const photoUrl = await owner.upload(paper.file);
      byPhoto.set(photoUrl, paper);
      return { photoUrl, purchaseDate: paper.purchaseDate };
    },
  };
}

function ownerMoves({ owner, papers, paperOf, photograph }, pick) {
  return {
    async register() {
      const paper = pick(papers);
      await uploadedReceipt(owner, await photograph(paper));
      paper.copies++;
    },
    async retake(receipt) {
      await attempt(owner, 'PATCH', `/receipts/${receipt.id}`, await photograph(paperOf(receipt)));
    },
    edit: (receipt) =>
      attempt(owner, 'PATCH', `/receipts/${receipt.id}`, { wholesalerId: pick(paperOf(receipt).spellings) }),
    complain: ({ id }) => attempt(owner, 'POST', `/receipts/${id}/complaint`, { text: '확인해 주세요' }),
    async remove(receipt) {
      const scope = pick(['copy', 'copy', 'copy', 'purchase']);
      if ((await attempt(owner, 'DELETE', `/receipts/${receipt.id}?scope=${scope}`)).status !== 200) return;
      // The fewest that can be left: copies that nobody had recognised outlive the purchase.
      paperOf(receipt).copies = scope === 'copy' ? paperOf(receipt).copies - 1 : 0;
    },
  };
}

function operatorMoves({ paperOf }, operator, pick) {
  const reject = ({ id }, fields) =>
    attempt(operator, 'POST', `/receipts/${id}/reject`, { rejectReason: '반려', ...fields });
  return {
    async type(receipt) {
      const { id, paperId, version } = receipt;
      const { goods, file, spellings, purchaseDate } = paperOf(receipt);
      const splits = !paperId && goods.taxable && (!file || pick([true, false]));
      const taxType = paperId ? receipt.taxType : 'exempt';
      const lines = paperId || splits ? [goods[taxType]] : Object.values(goods);
      const wholesalerId = pick(spellings);
      const entry = entryBody({ wholesalerId, purchaseDate, taxType, lines, paperId, distinctFrom: [] });
      const save = (body) =>
        attempt(operator, splits ? 'POST' : 'PUT', `/receipts/${id}/${splits ? 'split' : 'entry'}`, body);

      const first = await save({ ...entry, version });
      const keptHers = first.body.code === 'stale_version' ? await save(entry) : first;
      if (keptHers.body.code !== 'probable_duplicate') return;
      const { body } = await attempt(
        operator,
        'GET',
        `/receipts/${id}/lookalikes?wholesalerId=${wholesalerId}&purchaseDate=${purchaseDate}`,
      );
      const [original] = probableDuplicates(body.lookalikes ?? [], priceEntry(entry).totalAmount);
      if (original) await reject(receipt, { duplicateOf: original.id });
    },
    callUnreadable: (receipt) => reject(receipt, {}),
    callDuplicate: (receipt, seen) =>
      reject(receipt, {
        duplicate: true,
        duplicateOf: pick([undefined, ...seen.filter((other) => paperOf(other) === paperOf(receipt))])?.id,
      }),
    async merge(paper) {
      const [intoId, from] = paper.spellings;
      if ((await attempt(operator, 'POST', `/wholesalers/${from}/merge`, { intoId })).status === 200)
        paper.merged = true;
    },
  };
}

const awaitsSomeone = (receipt) => isWaiting(receipt) || isUnderReview(receipt) || needsRetake(receipt);

function expectCountedOnce({ papers, paperOf }, all) {
  for (const copy of all.filter(({ duplicate }) => duplicate)) {
    const original = all.find(({ id }) => id === copy.duplicateOf);
    expect(isLive(original) && paperOf(original) === paperOf(copy)).toBe(true);
  }
  for (const paper of papers) {
    const own = all.filter((receipt) => paperOf(receipt) === paper);
    expect(new Set(own.map(({ id, paperId }) => paperId ?? id)).size).toBeGreaterThanOrEqual(paper.copies);
    if (own.length === 0) continue;
    for (const taxType of Object.keys(paper.goods)) {
      const times = own.filter(
        (receipt) => isCounted(receipt) && (receipt.taxType === taxType || receipt.lineCount === 2),
      ).length;
      if (times === 0) expect(own.some(awaitsSomeone)).toBe(true);
      // Two photos under two spellings look like two papers until the merge.
      if (times > 1 && (paper.merged || paper.file)) expect(own.some(({ recheck }) => recheck)).toBe(true);
    }
  }
}

test.each(SEEDS)('every paper counts once or is visibly waiting (seed %s)', { timeout: 120_000 }, async (seed) => {
  const shop = await setUp();
  const picks = ['owner', 'first', 'second'].map((person) => picker(`${seed}/${person}`));
  const hers = ownerMoves(shop, picks[0]);
  const [first, second] = [server.operator, await signIn(server.url)].map((operator, n) =>
    operatorMoves(shop, operator, picks[n + 1]),
  );
  const createInvoices = () => server.operator.post('/invoices', { yearMonth: '2026-05', shopId: shop.owner.shop.id });

  for (let round = 0; round < ROUNDS; round++) {
    const seen = await shop.receipts();
    expectCountedOnce(shop, seen);
    const late = (move) => (round > ROUNDS / 2 ? [move] : []);
    const choices = [
      [hers.register, ...Object.values(hers)],
      ...[first, second].map(({ type, callUnreadable, callDuplicate, merge }, n) => [
        ...[type, type, type, type, type, callUnreadable, callDuplicate],
        ...late(n === 0 ? (receipt) => merge(shop.paperOf(receipt)) : createInvoices),
      ]),
    ];
    if (seen.length === 0) await hers.register();
    else await Promise.all(picks.map((pick, n) => pick(choices[n])(pick(seen), seen)));
  }
  for (const paper of shop.papers) await first.merge(paper);

  let all = await shop.receipts();
  for (let next; (next = all.find(awaitsSomeone)); all = await shop.receipts()) {
    expectCountedOnce(shop, all);
    await (needsRetake(next) ? hers.retake(next) : first.type(next));
  }
  const counted = await Promise.all(all.filter(isCounted).map(({ id }) => shop.owner.get(`/receipts/${id}`)));
  const bought = [...new Set(all.map(shop.paperOf))].flatMap(({ goods }) => Object.values(goods));
  const amounts = (lines) => lines.map(({ amount }) => amount).sort();
  expect(bought.length).toBeGreaterThan(0);
  expect(amounts(counted.flatMap(({ lines }) => lines))).toEqual(amounts(bought));
});
