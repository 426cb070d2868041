import sharp from 'sharp';
import { expect, it } from 'vitest';

import { parseSettings } from '../../../core/settings/settings';
import { discPicture, inspectPicture } from '../../../testing/pictures';
import { testCommunity } from '../../../testing/test-community';

const PATIENT = { timeout: 20_000 };
const pictureAt = async ({ url }, path) =>
  inspectPicture(Buffer.from(await (await fetch(url + path)).arrayBuffer()));

it('applies a saved colour, link and logo, and tells open apps', async () => {
  const community = await testCommunity();
  const read = async () => (await community.guest.get('/community')).body;
  const socket = await (await community.member('ann')).connect();
  expect(await read()).toMatchObject({ color: null, logoPath: null, links: {} });

  const links = { shop: 'https://shop.example.org' };
  community.writeFile('logo.png', await discPicture(300, '#c2185b'));
  community.setSettings({ brand: { color: 'C2185B', logo: 'logo.png', links } });
  await expect
    .poll(() => socket.heard('community:changed').at(-1), PATIENT)
    .toMatchObject({ color: '#c2185b', links, logoPath: expect.any(String) });
  const { logoPath } = await read();
  expect(await pictureAt(community, logoPath)).toMatchObject({
    centre: '#c2185b',
    edge: '#ffffff',
  });

  community.writeFile('logo.png', await discPicture(300, '#ffffff'));
  await expect.poll(async () => (await read()).logoPath, PATIENT).not.toBe(logoPath);
  const { icons, ...manifest } = await (
    await fetch(`${community.url}/manifest.webmanifest`)
  ).json();
  expect(manifest).toMatchObject({ name: 'Test Community', theme_color: '#c2185b' });
  for (const { src, sizes } of icons) {
    const drawn = { width: parseInt(sizes), centre: '#ffffff', edge: '#c2185b' };
    expect(await pictureAt(community, src)).toMatchObject(drawn);
  }
});

it('says what is wrong with a logo, and keeps the last good one', async () => {
  const good = await discPicture(512, 'red');
  const community = await testCommunity({ settings: { brand: { logo: 'logo.png' } } });
  const problem = () => community.services.files.problems().join();
  const logoPath = async () => (await community.guest.get('/community')).body.logoPath;
  expect(problem()).toMatch(/^logo.png: .*the data folder lacks it/);
  community.writeFile('logo.png', await sharp(good).greyscale().jpeg().toBuffer());
  await expect.poll(logoPath, PATIENT).not.toBeNull();
  expect(problem()).toBe('');

  const kept = await logoPath();
  for (const [content, message] of [
    [await discPicture(64, 'red'), 'at 64 × 64 pixels the logo is too small'],
    ['<html>Not found</html>', 'not a PNG, JPEG or WebP'],
    [await sharp(good).resize(5000, 10).png().toBuffer(), 'too large'],
    [good.subarray(0, good.length / 2), 'damaged'],
    [Buffer.alloc(6 * 1024 * 1024), 'larger than 5 MiB'],
    ['', 'not a PNG, JPEG or WebP'],
    [await discPicture(300, 'none'), 'wholly transparent'],
  ]) {
    community.writeFile('logo.png', content);
    await expect.poll(problem, PATIENT).toContain(message);
  }
  expect(await logoPath()).toBe(kept);
  expect(await pictureAt(community, kept)).toMatchObject({ width: 264 });
});

it.each([
  ['color: #c2185b', 'single quotes'],
  ["color: '#c2185b80'", 'Write a colour'],
  ['color: 001122', 'Write a colour'],
  ['logo: ../secrets.json', 'in the data folder'],
  ["links: { shop: 'javascript:alert(1)' }", 'full address'],
])('refuses the brand setting %s at its line', (line, advice) => {
  const read = () => parseSettings(`name: A\nbrand:\n  ${line}\n`, 0);
  expect(read).toThrow(
    expect.objectContaining({ line: 3, message: expect.stringContaining(advice) }),
  );
});
