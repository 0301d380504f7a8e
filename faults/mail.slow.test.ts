import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, expect, test } from 'vitest';
import { startMailServer } from '../server/test/mail-server';
import { deploy } from './deployment';
import { errandsOn } from './errands';

const mailServer = await startMailServer({ socketTimeout: 300_000 });
const deployment = await deploy(mailServer.settings);
const { sendMail, healthOf } = await errandsOn(deployment);

const mailJobs = () => deployment.sql(`select from pgboss.job where name = 'deliver-mail'`);
afterEach(() => void (mailServer.beforeGreeting = mailServer.beforeAccepting = () => undefined));

test('a server that takes longer to accept than a claim lasts gets one copy', async () => {
  let midway;
  mailServer.beforeAccepting = async () => {
    await sleep(50_000);
    midway = await mail.read();
  };
  const mail = await sendMail();
  await expect.poll(mail.read).toMatchObject({ status: 'sent' });
  expect(midway.status).toBe('queued');
  expect(mailServer.to(mail.address)).toHaveLength(1);
});

test('a server that greets after six seconds gets its mail, and is slow rather than down', async () => {
  mailServer.beforeGreeting = () => sleep(6000);
  await expect.poll((await sendMail()).read).toMatchObject({ status: 'sent' });
  expect(await healthOf('email')).toMatchObject({ status: 'degraded' });
});

test('a mail whose instance is killed after handing it over is unknown, and not sent again', async () => {
  mailServer.beforeAccepting = () => new Promise(() => undefined);
  const mail = await sendMail();
  await expect.poll(() => mailServer.to(mail.address)).toHaveLength(1);
  await Promise.all([deployment.restart(0), deployment.restart(1)]);

  await expect.poll(mail.read).toMatchObject({ status: 'unknown' });
  await expect.poll(mailJobs).toEqual([]);
  expect(mailServer.to(mail.address)).toHaveLength(1);
});
