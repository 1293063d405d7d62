#!/usr/bin/env node
import { openBacking } from './backing';
import { startServer } from './server';
import { readSettings, StartError } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings, await openBacking(settings));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  if (server.setupUrl) console.log(`Create the first operator at ${server.setupUrl}`);
  console.log(`Listening on ${server.url}`);
}

await serve().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
