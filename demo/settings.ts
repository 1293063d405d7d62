import { packagePath } from '../server/paths';
import { readSettings, type Settings } from '../server/settings';
import { DEMO_OPERATOR } from './seed';

export const DEMO_FOLDER = packagePath('demo-data');

/** Only the address is taken from the environment, so the demo can never touch a real database or mail server. */
export function demoSettings(smtpPort: number, password: string): Settings {
  return readSettings({
    PORT: process.env.PORT,
    HOST: process.env.HOST,
    DATA_DIR: DEMO_FOLDER,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'care@example.com',
    OPERATOR_EMAIL: DEMO_OPERATOR,
    OPERATOR_PASSWORD: password,
    LOG_LEVEL: 'warn',
  });
}
