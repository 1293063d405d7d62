import { expect, test } from 'vitest';
import { blameFor, causeOfReturn, isOurFault } from '../features/mail/blame';
import { insistsOnTls } from '../features/mail/mailer';
import { readBounce } from '../features/mail/returnedMail';
import { deliveryReport, replyTo } from './support/bounces';

test.each([
  ['RCPT TO', '550 5.1.1 <sender@shop.example>: User unknown in relay recipient table', 'recipient'],
  ['RCPT TO', '550 Requested action not taken', 'recipient'],
  ['RCPT TO', '550 5.4.1 Recipient address rejected: Access denied', 'recipient'],
  ['DATA', '552 5.2.2 The account is over quota', 'recipient'],
  ['RCPT TO', '452 4.2.2 Mailbox full', 'recipient_for_now'],
  ['RCPT TO', '451 4.7.1 Greylisted', 'recipient_for_now'],
  ['MAIL FROM', '552 5.3.4 Message size exceeds fixed limit', 'letter'],
  ['DATA', '554 5.6.0 Malformed content', 'letter'],
  ['DATA', '550 5.4.5 Daily user sending limit exceeded', 'account'],
  ['DATA', '554 5.2.0 STOREDRV.Submission.Exception:OutboundSpamException', 'account'],
  ['DATA', '550 Rejected', 'account'],
  ['RCPT TO', '554 5.7.1 Client host rejected', 'account'],
  ['RCPT TO', '550 5.1.0 <care@flowers.example>: Sender address rejected: User unknown', 'account'],
  ['RCPT TO', '550 Relaying denied', 'account'],
  ['RCPT TO', '550 Hourly quota exceeded', 'account'],
  ['RCPT TO', '421 Closing the connection', 'account'],
  ['MAIL FROM', '550 No such user', 'account'],
])('at %s, "%s" is put down to the %s', (command, response, blame) => {
  expect(blameFor({ command, response, responseCode: parseInt(response), message: '' })).toBe(blame);
});

test.each([
  ['550 5.4.5 Daily user sending limit exceeded', true],
  ['554 5.7.1 Client host [192.0.2.1] blocked', true],
  ['550 5.7.26 This mail is not signed', true],
  ['550 5.1.0 <care@flowers.example>: Sender address rejected: User unknown', true],
  ['552 Message size exceeds fixed limit', true],
  ['550 5.1.1 <spam@shop.example>: User unknown', false],
  ['552 5.2.2 The account is over quota', false],
  ['550 5.2.1 The mailbox was disabled for spam', false],
  ['Undelivered Mail Returned to Sender', false],
])('returned with "%s" is our fault: %s', (reason, isOurs) => {
  expect(isOurFault(reason)).toBe(isOurs);
});

test.each([
  ['550 5.4.5 Daily user sending limit exceeded', 'quota'],
  ['554 5.7.1 Client host [192.0.2.1] blocked', 'refused'],
  ['552 Message size exceeds fixed limit', undefined],
  ['552 5.2.2 The account is over quota', undefined],
])('returned with "%s", our account is at fault: %s', (reason, cause) => {
  expect(causeOfReturn(reason)).toBe(cause);
});

test.each([
  ['smtp://mail.example.com', true],
  ['imap://127.0.0.1.example.com', true],
  ['smtp://mail.example.com?requireTLS=false', false],
  ['smtp://127.0.0.1:25', false],
  ['imap://[::1]', false],
])('%s insists on TLS: %s', (url, insists) => {
  expect(insistsOnTls(url)).toBe(insists);
});

const mail = { recipient: 'a@example.com', messageId: '<letter.1@x>', raw: 'Message-ID: <letter.1@x>\r\n' };
const reportWithout = (fields, subject = 'Delivery status') =>
  Buffer.from(deliveryReport(mail).toString().replace(fields, '').replace('Delivery status', subject));
const prose = (subject, body, from = 'MAILER-DAEMON@mx.example') => replyTo(mail, from, subject, body);

test.each([
  ['a report with no Action', reportWithout(/Action.*\r\n/), '550 5.1.1 No such'],
  ['a report with no recipient at all', reportWithout(/Final-Rec[^]*mailbox\r\n/, 'Returned'), 'Returned'],
  ['a reply code with a colon', prose('Notice', '550: : User unknown'), '550: : User unknown'],
  ['Korean prose with no code', prose('[발송실패 안내] 메일', '받는 사람이 없어요.'), '발송실패'],
])('%s is a bounce', async (_, raw, reason) => {
  expect(await readBounce(raw)).toEqual({ ids: ['letter.1'], reason: expect.stringContaining(reason) });
});

test.each([
  ['a delay whose report has no Action', reportWithout(/Action.*\r\n/, 'Delayed Mail')],
  ['a delay under a plain subject', prose('Notice', 'Not delivered so far. This is a warning message only.')],
  ['a person who writes of a failure', prose('Undelivered roses', '550 stems failed', 'owner@example.com')],
])('%s is no bounce', async (_, raw) => {
  expect(await readBounce(raw)).toBeUndefined();
});
