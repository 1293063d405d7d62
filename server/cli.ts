#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { COMMANDS } from './commands/commands';
import { errorFacts } from './log';
import { outageCode, reasonOf } from './outage';
import { packagePath } from './paths';
import { readSettings, StartError } from './settings';

const commandLines = [...COMMANDS].map(
  ([name, { argument, summary }]) => `  ${`${name} ${argument ? `<${argument}>` : ''}`.padEnd(24)}${summary}`,
);

const HELP = `Usage: flower-receipts <command>

${commandLines.join('\n')}
  --help, --version

Every command takes its settings from environment variables:

  PORT, HOST              Where to listen (4000, 127.0.0.1)
  DATA_DIR                The embedded database and the files (./data)
  DATABASE_URL            A PostgreSQL server, in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY, S3_SECRET_KEY
                          An S3-compatible store, in place of files on disk
  SMTP_URL, MAIL_FROM     Outgoing mail
  IMAP_URL                The mailbox that bounces come back to
  READER_MODELS           A folder of models for reading receipts, or off
  OPERATOR_EMAIL, OPERATOR_PASSWORD
                          The first operator; without them, serve prints a link that creates one

The rest are in ${packagePath('docs/running.md')}`;

async function main(args: string[]): Promise<number> {
  if (args.includes('--help') || args.includes('-h') || args[0] === 'help') {
    console.log(HELP);
    return 0;
  }
  if (args[0] === '--version') {
    console.log(JSON.parse(readFileSync(packagePath('package.json'), 'utf8')).version);
    return 0;
  }
  const [name = '', ...rest] = args;
  const command = COMMANDS.get(name);
  if (!command || rest.length !== (command.argument ? 1 : 0) || rest.some((word) => /^(-|$)/.test(word))) {
    console.error(args.length > 0 ? `Not understood: ${args.join(' ')}\n\n${HELP}` : HELP);
    return 2;
  }
  await command.run(readSettings(process.env), rest[0]!);
  return 0;
}

function describeFailure(error: unknown): unknown {
  if (error instanceof StartError) return error.message;
  const isEnvironment = outageCode(error) !== undefined || (error as NodeJS.ErrnoException).syscall !== undefined;
  return isEnvironment ? `Failed: ${reasonOf(error)}` : JSON.stringify(errorFacts(error), null, 2);
}

process.exit(
  await main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(describeFailure(error));
    return 1;
  }),
);
