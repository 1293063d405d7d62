// Builds well-formed calls from the published OpenAPI file, so that a new route is tried without anyone listing it.
import { seoulDate, thisMonth } from '@flower/domain/dates';
import { randomUUID } from 'node:crypto';
import {
  addWholesaler,
  enteredReceipt,
  fileForm,
  newBizRegNo,
  newEmail,
  newPhoto,
  PASSWORD,
  uploadedReceipt,
  verifiedOwner,
} from './client';

export async function listOperations(caller) {
  const { paths } = await caller.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { ...operation, path, method, name: `${method} ${path}` };
    }),
  );
}

/** A verified owner with a record of every kind. `ids` has them by the first segment of their routes. */
export async function furnishedOwner(operator, shopFields = {}) {
  const owner = await verifiedOwner(operator, shopFields);
  const wholesaler = await addWholesaler(operator);
  const entry = {
    wholesalerId: wholesaler.id,
    lines: [{ itemName: shopFields.name ?? '장미', quantity: 1, amount: 987_654 }],
  };
  await enteredReceipt(operator, owner, entry);
  const { items } = await operator.post('/invoices', { yearMonth: thisMonth(), shopId: owner.shop.id });
  const receipt = await uploadedReceipt(owner);
  const scan = await owner.post('/scan-requests', { fromDate: seoulDate(), estCount: 10, returnOption: 'discard' });
  const ids = {
    shops: owner.shop.id,
    wholesalers: wholesaler.id,
    receipts: receipt.id,
    invoices: items[0].id,
    'scan-requests': scan.id,
    media: receipt.photoUrl.split('/').at(-1),
  };
  return { ...owner, ids, photoUrl: receipt.photoUrl };
}

const BY_NAME = [
  [/^shopIds?$/, ({ ids }) => ids.shops],
  [/^(wholesalerIds?|into|intoId|targetId)$/, ({ ids }) => ids.wholesalers],
  [/^(invoiceIds?|ids)$/, ({ ids }) => ids.invoices],
  [/^(receiptIds?)$/, ({ ids }) => ids.receipts],
  [/^scanRequestId$/, ({ ids }) => ids['scan-requests']],
  [/Url$/, ({ photoUrl }) => photoUrl],
  [/mail$/i, newEmail],
  [/password$/i, () => PASSWORD],
  [/^bizRegNo$/, newBizRegNo],
  [/^approvalNo$/, () => `${seoulDate().replaceAll('-', '')}4100000012345678`],
];

/** A value that the schema accepts, pointing at this owner's records. With `all`, optional fields are filled too. */
export function sample(schema, name, owner, all = false) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return sample(choices[0], name, owner, all);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  const type = [schema.type].flat()[0];
  if (type === 'array')
    return Array.from({ length: schema.minItems || 1 }, () => sample(schema.items, name, owner, all));
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).filter(([key]) => all || schema.required?.includes(key));
    return Object.fromEntries(fields.map(([key, field]) => [key, sample(field, key, owner, all)]));
  }
  if (type === 'boolean') return false;
  if (type === 'integer' || type === 'number') return Math.max(1, schema.minimum ?? 1);
  const known = BY_NAME.find(([pattern]) => pattern.test(name));
  if (known) return known[1](owner);
  const patterns = [schema, ...(schema.allOf ?? [])].flatMap(({ pattern }) => pattern ?? []);
  const candidates = ['장미', randomUUID(), seoulDate(), thisMonth(), '12345678', '123456'];
  return candidates.find((text) => patterns.every((pattern) => new RegExp(pattern).test(text)));
}

/** `{ params, query, body }` for one operation. */
export async function sampleInput(operation, owner, all = false) {
  const parameters = (where) => (operation.parameters ?? []).filter((parameter) => parameter.in === where);
  const id = owner.ids[operation.path.split('/')[1]] ?? randomUUID();
  const params = parameters('path').map(({ name, schema }) => [name, name === 'id' ? id : sample(schema, name, owner)]);
  const query = parameters('query')
    .filter(({ name, required }) => required || (all && name !== 'cursor'))
    .map(({ name, schema }) => [name, sample(schema, name, owner)]);
  const json = operation.requestBody?.content['application/json']?.schema;
  const takesFile = operation.description?.includes('`file`');
  const body = takesFile ? fileForm(await newPhoto()) : json && sample(json, '', owner, all);
  return { params: Object.fromEntries(params), query: Object.fromEntries(query), body };
}

export function call(caller, { method, path }, { params, query, body }, headers = {}) {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  return caller.send(method, `${filled}?${new URLSearchParams(query)}`, body, headers);
}
