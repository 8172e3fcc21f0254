import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { insertMembers } from '../../testing/insertRows.js';
import { startSmtpServer } from '../../testing/localGateways.js';
import { importSeminar, REGISTRATION_OPEN_TIME, requestSeats } from '../../testing/seminarFixtures.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';
import { createEmailSender } from '../senders/emailSender.js';

function readCalendarProperties({ icalEvent }, names) {
  const lines = icalEvent.content.replaceAll('\r\n ', '').split('\r\n');
  return names.map((name) => lines.find((line) => line.startsWith(`${name}:`)).slice(name.length + 1));
}

describe('seminar emails', () => {
  let server;
  before(async () => {
    server = await startTestServer({ now: REGISTRATION_OPEN_TIME });
    await insertMembers(server.pool, ['A', 'B', 'C', 'D']);
    await insertMembers(server.pool, ['Z'], { language: 'zh-Hant' });
  });
  after(() => server.close());

  function waitForEmails(memberId, emailCount) {
    return waitUntil(() => {
      const emails = server.emailSender.messages.filter(({ to }) => to === `${memberId}@example.com`);
      return emails.length >= emailCount && emails;
    });
  }

  it('updates one calendar event on rescheduling and cancellation', async () => {
    await importSeminar(server, 'moved');
    await requestSeats(server, 'moved', ['A', 'A']);
    const newTimes = { starts_at: '2027-03-17 12:30', ends_at: '2027-03-17 13:30' };
    await importSeminar(server, 'moved', newTimes);
    await importSeminar(server, 'moved', { ...newTimes, status: 'cancelled' });

    const emails = await waitForEmails('A', 3);
    const [uid] = readCalendarProperties(emails[0], ['UID']);
    assert.deepEqual(
      emails.map((email) =>
        readCalendarProperties(email, ['UID', 'METHOD', 'SEQUENCE', 'STATUS', 'DTSTART']),
      ),
      [
        [uid, 'REQUEST', '0', 'CONFIRMED', '20270310T110000Z'],
        [uid, 'REQUEST', '1', 'CONFIRMED', '20270317T043000Z'],
        [uid, 'CANCEL', '2', 'CANCELLED', '20270317T043000Z'],
      ],
    );
    assert.equal(emails[0].subject, 'Registration confirmed: Market outlook');
    assert.match(emails[0].text, /Venue: 18\/F, Central Centre\nConfirmation code: S-\d{4}-\d{4}/);
    assert.match(emails[1].text, /Wed, 17 Mar 2027, 12:30–13:30 \(Hong Kong time\)\nPreviously: Wed, 10 Mar/);
  });

  it('removes the event of a cancelled registration, and gives a new registration a new event', async () => {
    await importSeminar(server, 'again');
    const client = await server.signIn('B');
    for (const method of ['put', 'delete', 'put'])
      await client[method]('/seminars/again/registration').expect(200);
    const emails = await waitForEmails('B', 3);
    const [first, removal, second] = emails.map((email) =>
      readCalendarProperties(email, ['UID', 'METHOD', 'SEQUENCE']),
    );
    assert.deepEqual(removal, [first[0], 'CANCEL', '1']);
    assert.notEqual(second[0], first[0]);
  });

  it('writes to a waiting member in their language, with no join link or calendar event', async () => {
    const columns = { capacity: 1, online: 'yes', join_url: 'https://webinar.banyan.example/secret' };
    await importSeminar(server, 'online', columns);
    const device = await registerDevice(server, { memberId: 'Z' });
    await requestSeats(server, 'online', ['C', 'Z']);
    await importSeminar(server, 'online', { ...columns, starts_at: '2027-03-10 18:00' });

    const [email] = await waitForEmails('Z', 1);
    assert.equal(email.subject, '講座已改期：市場展望');
    assert.match(email.text, /2027年3月10日（週三）18:00–20:30（香港時間）[^]+你仍在候補名單上/);
    assert.equal(email.icalEvent, undefined);
    const [message] = await device.listMessages();
    assert.doesNotMatch(JSON.stringify([email, message.body, message.payload]), /secret/);
    assert.match((await waitForEmails('C', 1))[0].text, /Join link: \S+secret/);
  });

  it('registers during an SMTP outage, and later delivers the email with its .ics attachment', async (test) => {
    await importSeminar(server, 'outage', { title_en: 'Bonds; rates, "risk"\nEND:VEVENT' });
    server.emailSender.failure = new Error('SMTP server is down');
    await requestSeats(server, 'outage', ['D']);
    await waitUntil(async () => {
      const { rowCount } = await server.pool.query(
        `SELECT FROM pending_emails WHERE member_id = 'D' AND attempt_count > 0`,
      );
      return rowCount;
    });
    server.emailSender.failure = null;
    const [email] = await waitForEmails('D', 1);

    const smtpServer = await startSmtpServer();
    test.after(() => smtpServer.close());
    await createEmailSender({ ...server.config, smtpUrl: smtpServer.url }).send(email);
    const attachment = smtpServer.messages[0].attachments.find(({ filename }) => filename === 'seminar.ics');
    assert.equal(attachment.content.toString().match(/^END:VEVENT/gm).length, 1);
    assert.match(attachment.content.toString(), /ORGANIZER;CN="Banyan MPF":mailto:no-reply@banyan.example/);
  });
});
