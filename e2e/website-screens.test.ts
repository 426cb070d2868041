import { TOTP } from 'otpauth';
import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, openPhone, screenshot, shown, submitSignIn } from './support/phone';

it.each(['light', 'dark'] as const)(
  'asks for the code after the password (%s)',
  async (colorScheme) => {
    const community = await webCommunity();
    const totp = new TOTP();
    const { password } = await community.account('Annabelle_Featherstonehaugh');
    await community.account('Annabelle_Featherstonehaugh', {
      password: { ...password, totpSecret: totp.secret.base32 },
    });
    const page = await openPhone(community, { colorScheme });
    const code = page.getByLabel('Two-factor code');
    await submitSignIn(page, 'Annabelle_Featherstonehaugh');
    await button(page, 'Use another account').click();
    expect(await page.getByLabel('Password', { exact: true }).inputValue()).toBe('');

    await submitSignIn(page, 'Annabelle_Featherstonehaugh');
    await code.waitFor();
    await button(page, 'Sign in').click();
    await shown(page, 'Enter the code.').waitFor();
    await code.fill('12345');
    await button(page, 'Sign in').click();
    await shown(page, 'That code is wrong or has expired.').waitFor();
    await screenshot(page, `sign-in-code-${colorScheme}`);

    await code.fill(totp.generate().replace(/^.../, '$& '));
    await button(page, 'Sign in').dblclick();
    await button(page, 'Open menu').waitFor();
    const devices = await community.services.store.db
      .selectFrom('knownDevices')
      .selectAll()
      .execute();
    expect(devices).toHaveLength(2);
  },
);

it("notes the website's restriction on the composers that it closes, as it comes and goes", async () => {
  const community = await webCommunity();
  await community.account('ann');
  const bob = await community.member('bob');
  const { body } = await bob.post('/messages', { to: 'ann', text: 'Hello', clientKey: 'k' });
  const page = await memberPhone(community, 'ann', { path: '/chat' });
  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill('Half a line');

  await community.account('ann', { restrictions: ['post'] });
  await shown(page, /cannot post/).waitFor();
  expect(await composer.isEditable()).toBe(false);
  expect(await composer.inputValue()).toBe('Half a line');
  await screenshot(page, 'restricted-chat');

  await page.goto(`/conversation/${body.conversationId}`);
  await composer.fill('Still allowed');
  await community.account('ann', { restrictions: ['sendMessages'] });
  await shown(page, /cannot send private messages/).waitFor();
  await screenshot(page, 'restricted-messages');
  await community.account('ann', { restrictions: [] });
  await expect.poll(() => composer.isEditable()).toBe(true);
});
