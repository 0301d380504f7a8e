import { afterEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { startMailServer } from '../../../test/mail-server';
import { aMerchant, aPlan, aSubscription, NOW, uniqueId } from '../../../test/records';
import { DAY } from '../../core/time';

const mailServer = await startMailServer();
const { context, clock, platform, signIn, ingest, addMerchant, runJobs } = await startConsole({
  mailer: mailServer.mailer,
});
const admin = await signIn(['merchants']);
await ingest('plans', aPlan({ id: 'standard' }), aPlan({ id: 'retired', active: false }));

afterEach(() => {
  platform.behave();
  mailServer.refuseWith = undefined;
  context.mailer = mailServer.mailer;
});

async function aRecipient(fields) {
  const email = `${uniqueId('shop')}@merchant.example`;
  const id = await addMerchant({ email, ...fields });
  return {
    id,
    inbox: () => mailServer.to(email),
    mails: async () => (await admin.read(`/merchants/${id}/mails`)).items,
    sendEmail: (planId = 'standard') => admin.post(`/merchants/${id}/subscription-emails`, { planId }),
    sendLink: (link) =>
      admin.post(`/merchants/${id}/payment-links`, {
        id: `link_${id}`,
        amountMinor: 12_550,
        description: 'Card reader',
        ...link,
      }),
  };
}

describe('a subscription email', () => {
  test('is queued, delivered once, and audited', async () => {
    const merchant = await aRecipient();
    expect((await merchant.sendEmail()).body).toMatchObject({ status: 'queued' });
    await runJobs();
    await runJobs();

    expect(merchant.inbox()).toMatchObject([
      { subject: 'Subscribe to Standard', text: expect.stringContaining('£49.00 a month') },
    ]);
    expect(await merchant.mails()).toMatchObject([{ status: 'sent', problem: null }]);
    expect((await admin.read(`/audit?targetId=${merchant.id}`)).items).toMatchObject([
      { action: 'subscription_email.create' },
    ]);
  });

  test.each([
    ['staff', (id) => admin.post(`/merchants/${id}/close`, { reason: 'Ceased trading' })],
    ['the platform', (id) => ingest('merchants', aMerchant({ id, status: 'closed', updatedAt: NOW }))],
  ])('that is still waiting is not sent to a merchant closed by %s', async (_, close) => {
    const merchant = await aRecipient();
    await merchant.sendEmail();
    await close(merchant.id);
    await runJobs();
    expect(merchant.inbox()).toEqual([]);
    expect(await merchant.mails()).toMatchObject([
      { status: 'failed', problem: expect.stringContaining('closed') },
    ]);
  });

  test('tells of a failed payment, even on a plan that is no longer sold', async () => {
    const merchant = await aRecipient();
    expect(await merchant.sendEmail('retired')).toMatchObject(refusal(422, 'invalid'));
    await ingest(
      'subscriptions',
      aSubscription({ merchantId: merchant.id, planId: 'retired', status: 'failed' }),
    );

    const { body } = await merchant.sendEmail('retired');
    expect(body.body).toContain('did not go through');
  });

  test('counts for a failed membership only once the mail server has taken it', async () => {
    const merchant = await aRecipient();
    await ingest(
      'subscriptions',
      aSubscription({ merchantId: merchant.id, planId: 'standard', status: 'failed' }),
    );
    const membership = async () =>
      (await admin.read('/failed-memberships')).items.find(({ merchantId }) => merchantId === merchant.id);

    await merchant.sendEmail();
    expect(await membership()).toMatchObject({ lastEmailedAt: null, lastEmailStatus: 'queued' });
    mailServer.refuseWith = 550;
    await runJobs();
    expect(await membership()).toMatchObject({ lastEmailedAt: null, lastEmailStatus: 'failed' });

    mailServer.refuseWith = undefined;
    const { body } = await merchant.sendEmail();
    await runJobs();
    expect(await membership()).toMatchObject({ lastEmailedAt: body.createdAt, lastEmailStatus: 'sent' });
  });

  test('that the server read but never confirmed is unknown, and goes again only when an admin asks', async () => {
    const merchant = await aRecipient();
    mailServer.beforeAccepting = mailServer.hangUp;
    const { id } = (await merchant.sendEmail()).body;
    await runJobs();
    mailServer.beforeAccepting = () => undefined;
    await runJobs();
    expect(await merchant.mails()).toMatchObject([{ status: 'unknown' }]);
    expect(merchant.inbox()).toHaveLength(1);

    const replies = await Promise.all([admin.post(`/mails/${id}/resend`), admin.post(`/mails/${id}/resend`)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    await runJobs();
    const [copy, first] = await merchant.mails();
    expect(first).toMatchObject({ status: 'unknown', resentAs: copy.id, body: copy.body });
    expect(merchant.inbox()).toHaveLength(2);
    expect(await admin.post(`/mails/${copy.id}/resend`)).toMatchObject(refusal(409, 'conflict'));
  });

  test.each([
    ['hangs up before it has the mail', 'beforeGreeting', () => mailServer.hangUp()],
    ['reads it and says "later"', 'beforeAccepting', () => 451],
  ])('is tried again if the server %s', async (_, moment, misbehave) => {
    const merchant = await aRecipient();
    mailServer[moment] = misbehave;
    await merchant.sendEmail();
    await runJobs();
    expect(await merchant.mails()).toMatchObject([{ status: 'queued' }]);

    mailServer[moment] = () => undefined;
    await runJobs();
    expect(await merchant.mails()).toMatchObject([{ status: 'sent' }]);
  });

  test('keeps a name with markup and line breaks as text', async () => {
    const merchant = await aRecipient({ tradingName: '<b>Fish</b>, "Chips"\r\nBcc: other@merchant.example' });
    await merchant.sendEmail();
    await runJobs();

    const name = '<b>Fish</b>, "Chips" Bcc: other@merchant.example';
    const [mail] = merchant.inbox();
    expect(mail.recipients).toHaveLength(1);
    expect(mail).toMatchObject({ html: false, to: { value: [{ name }] } });
    expect(mail.headers.has('bcc')).toBe(false);
    expect(mail.text).toContain(`Hello ${name},`);
  });

  test('waits out a mail server that is away', async () => {
    const merchant = await aRecipient();
    await mailServer.stop();
    await merchant.sendEmail();
    await runJobs();
    expect(await merchant.mails()).toMatchObject([
      { status: 'queued', problem: expect.stringContaining('cannot be reached') },
    ]);

    await mailServer.start();
    await runJobs();
    expect(await merchant.mails()).toMatchObject([{ status: 'sent', problem: null }]);
  });

  test.each([
    [550, 'failed'],
    [451, 'queued'],
  ])('that is answered %i is %s, and failed after a day', async (code, status) => {
    const merchant = await aRecipient();
    mailServer.refuseWith = code;
    await merchant.sendEmail();
    await runJobs();
    expect(await merchant.mails()).toMatchObject([{ status, problem: `The mail server answered ${code}` }]);

    clock.advance(DAY + 1);
    await runJobs();
    expect(await merchant.mails()).toMatchObject([{ status: 'failed' }]);
  });
});

describe('a payment link', () => {
  test('is made by the platform and mailed, once however often it is sent', async () => {
    const merchant = await aRecipient();
    const [{ body: link }, { body: repeat }] = await Promise.all([merchant.sendLink(), merchant.sendLink()]);
    await runJobs();

    expect(link.url).toBe(`https://pay.example/${link.id}`);
    expect(repeat).toEqual(link);
    expect(platform.received('payment_link.create', link.id)[0].data).toEqual({
      id: link.id,
      merchantId: merchant.id,
      amountMinor: 12_550,
      currency: 'GBP',
      description: 'Card reader',
    });
    expect(merchant.inbox()).toMatchObject([
      { subject: 'Payment request for £125.50', text: expect.stringContaining(link.url) },
    ]);
    expect(await merchant.sendLink({ amountMinor: 1 })).toMatchObject(refusal(409, 'conflict'));
  });

  test.each([{ status: 500 }, { body: 'fine' }, { body: { url: 'javascript:alert(1)' } }])(
    'is asked for again after the answer %j',
    async (answer) => {
      const merchant = await aRecipient();
      platform.answer = () => answer;
      const { body: link } = await merchant.sendLink();
      expect(link).toMatchObject({ url: null, mailId: null });

      platform.behave();
      await runJobs();
      expect(merchant.inbox()).toHaveLength(1);
      expect(platform.received('payment_link.create', link.id).map(({ webhookId }) => webhookId)).toEqual([
        link.id,
        link.id,
      ]);
    },
  );

  test.each([{ amountMinor: 0 }, { amountMinor: 1.5 }, { description: ' ' }])(
    'with %o is refused',
    async (link) => {
      const merchant = await aRecipient();
      expect(await merchant.sendLink(link)).toMatchObject(refusal(422, 'invalid'));
      expect((await admin.read(`/merchants/${merchant.id}/payment-links`)).items).toEqual([]);
    },
  );
});

test('with no mail server, an email is refused with the cause and a link is only made', async () => {
  const merchant = await aRecipient();
  context.mailer = null;
  expect(await merchant.sendEmail()).toMatchObject(
    refusal(409, 'conflict', { message: expect.stringContaining('SMTP_URL') }),
  );
  expect((await merchant.sendLink()).body).toMatchObject({ url: expect.any(String), mailId: null });
  expect(await merchant.mails()).toEqual([]);
});
