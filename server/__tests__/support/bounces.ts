const lines = (...parts) => Buffer.from(parts.join('\r\n'));

/** The standard report that a mail system sends about a message that the SMTP listener accepted. */
export function deliveryReport(mail, action = 'failed') {
  const status = action === 'failed' ? '550 5.1.1' : '451 4.4.1';
  return lines(
    'From: MAILER-DAEMON@mail.example.com',
    'Subject: Delivery status',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=report',
    '',
    '--report',
    '',
    'Your message has not been delivered.',
    '--report',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mail.example.com',
    '',
    `Final-Recipient: rfc822; ${mail.recipient}`,
    `Action: ${action}`,
    `Diagnostic-Code: smtp; ${status} No such`,
    '  mailbox',
    '',
    '--report',
    'Content-Type: message/rfc822',
    '',
    mail.raw.toString(),
    '--report--',
  );
}

/** A message in prose that quotes the headers of ours. */
export function replyTo(mail, from, subject, body) {
  const quoted = ['', '--- The original message ---', `Message-ID: ${mail.messageId}`];
  return lines(`From: ${from}`, `Subject: ${subject}`, `In-Reply-To: ${mail.messageId}`, '', body, ...quoted);
}

export function handIn(operator, raw) {
  return operator.send('POST', '/mail/bounces', raw, { 'content-type': 'message/rfc822' });
}
