import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startGameServer } from '../../../demo/game-server';
import { queryGame } from '../query';

const host = '127.0.0.1';
const BUSY = { name: 'Harbour Roleplay', players: 545, maxPlayers: 1000, version: '0.3.7-R2' };

async function sampPort(state) {
  const game = await startGameServer(state);
  onTestFinished(game.close);
  return game.port;
}

async function fivemPort(answerHttp) {
  const web = createServer((_, response) => answerHttp(response));
  await once(web.listen(0, host), 'listening');
  const { port } = web.address();
  const info = '\\sv_maxclients\\64\\clients\\12\\hostname\\^1Red ^7City\\iv\\1234567';
  const udp = createSocket('udp4', (_, sender) =>
    udp.send(Buffer.from(`\xff\xff\xff\xffinfoResponse\n${info}`, 'latin1'), sender.port, host),
  );
  await once(udp.bind(port, host), 'listening');
  onTestFinished(() => void (web.close().closeAllConnections(), udp.close()));
  return port;
}

describe('the game query', () => {
  it('counts 545 of 1,000 on SA-MP, which then sends no player list', async () => {
    const port = await sampPort(() => BUSY);
    expect(await queryGame({ type: 'samp', host, port })).toEqual(BUSY);
  });

  it.each([1, 2])('still gets its answer when packet %i is lost', async (lost) => {
    let packets = 0;
    const port = await sampPort(() => (++packets === lost ? null : BUSY));
    expect(await queryGame({ type: 'samp', host, port }, 500)).toEqual(BUSY);
  });

  it.each(['gtasam', 'SA-MP', 'open.mp'])('reads a small server as %s', async (type) => {
    const port = await sampPort(() => ({ ...BUSY, players: 3 }));
    expect(await queryGame({ type, host, port })).toMatchObject({ players: 3 });
  });

  it("reads a name in the game's code page", async () => {
    const port = await sampPort(() => ({ ...BUSY, name: 'Гавань РП', encoding: 'cp1251' }));
    const answer = await queryGame({ type: 'samp', host, port, encoding: 'cp1251' });
    expect(answer.name).toBe('Гавань РП');
  });

  it("turns FiveM's strings into counts and drops its colour codes", async () => {
    const port = await fivemPort((response) =>
      response.end('{"version":1,"server":"FXServer v1"}'),
    );
    expect(await queryGame({ type: 'fivem', host, port })).toEqual({
      name: 'Red City',
      players: 12,
      maxPlayers: 64,
      version: 'FXServer v1',
    });
  });

  it("takes only the names from FiveM's list, and asks only when they are wanted", async () => {
    const asked = [];
    const port = await fivemPort((response) => {
      asked.push(response.req.url);
      response.end('[{"id":1,"name":"^2Ann","identifiers":["license:abc"]}]');
    });
    await queryGame({ type: 'fivem', host, port });
    expect(asked).toEqual(['/info.json']);
    const answer = await queryGame({ type: 'fivem', host, port, withNames: true });
    expect(answer.playerNames).toEqual(['Ann']);
  });

  it.each([
    ['cuts connections', (response) => response.destroy()],
    ['stays silent', () => {}],
    ['refuses', (response) => response.writeHead(403).end('Nope.')],
  ])('counts FiveM players over UDP while its HTTP port %s', async (_, answerHttp) => {
    const port = await fivemPort(answerHttp);
    const answer = await queryGame({ type: 'fivem', host, port }, 500);
    expect(answer).toEqual({ name: 'Red City', players: 12, maxPlayers: 64, version: null });
  });

  it.each(['samp', 'fivem'])('answers null for a silent %s server', async (type) => {
    const port = await sampPort(() => null);
    expect(await queryGame({ type, host, port }, 30)).toBeNull();
  });
});
