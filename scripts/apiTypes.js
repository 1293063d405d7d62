// Writes the types that the app's calls are checked against. Only `tsc` reads them.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';
import { describeApi } from '../server/openApi.ts';
import { ROOT } from './steps.js';

/** The generator types a record with fixed keys as one with any, unless each key is listed as a property. */
function listRecordKeys(_name, schema) {
  if (!schema?.propertyNames?.enum) return schema;
  const { propertyNames, additionalProperties, ...rest } = schema;
  return { ...rest, properties: Object.fromEntries(propertyNames.enum.map((key) => [key, additionalProperties])) };
}

// A field that has a default may be left out of a call.
const types = await openapiTS(JSON.stringify(await describeApi(), listRecordKeys), { defaultNonNullable: false });
const heading = '// Written by `npm run types:api` from the routes of the server. Do not edit.\n';
writeFileSync(join(ROOT, 'mobile/utils/api/openApi.d.ts'), heading + astToString(types));
