import { LOAD_TIMEOUT_MS, runCheck } from '../check';

// The failure model. docs/contributing/ad-check.md repeats it with the result: change both.
const NETWORKS = [
  { share: 0.5, loss: 0.01, stall: 0.005, secondsUp: 600, secondsDown: 2 },
  { share: 0.35, loss: 0.08, stall: 0.02, secondsUp: 90, secondsDown: 3 },
  { share: 0.15, loss: 0.25, stall: 0.05, secondsUp: 30, secondsDown: 4 },
];
const OFFLINE_OR_PORTAL = 0.04;
const HTTP_ERROR = 0.01;
const AD_HOST_HICCUP = { chance: 0.05, longestMs: 4000 };
const API_TIMEOUT_MS = 15_000;
const CHECKS_EACH = 3;
const INNOCENT_CHECKS = 10_000;
const MEMBERS_WITH_BLOCKER = 3334;

function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function pickNetwork(random) {
  let roll = random();
  return NETWORKS.find(({ share }) => (roll -= share) < 0) ?? NETWORKS[0];
}

/** Runs the app's own check once, and says whether the server would have flagged the member. */
async function checkLocks(random, network, blocker) {
  const span = (meanSeconds) => -Math.log(random()) * meanSeconds * 1000;
  const cutOff = random() < OFFLINE_OR_PORTAL;
  const hiccupUntil = random() < AD_HOST_HICCUP.chance ? random() * AD_HOST_HICCUP.longestMs : 0;
  let now = 0;
  let up = random() < network.secondsUp / (network.secondsUp + network.secondsDown);
  let flipsAt = span(up ? network.secondsUp : network.secondsDown);

  function send(timeoutMs) {
    now += 30 + random() * 300;
    while (flipsAt < now) {
      up = !up;
      flipsAt += span(up ? network.secondsUp : network.secondsDown);
    }
    if (cutOff || !up || random() < network.loss) return 'unreachable';
    if (random() < network.stall) {
      now += timeoutMs;
      return 'timeout';
    }
    return random() < HTTP_ERROR ? 'unusable' : 'loaded';
  }

  const reachesApi = () => send(API_TIMEOUT_MS) === 'loaded';
  const callApi = async (answer) => (reachesApi() ? answer() : Promise.reject(new Error('lost')));
  let flagged = false;

  await runCheck({
    offer: () => callApi(() => ({ ad: {}, running: [], wantsReport: true, seq: 0 })),
    load: async () => ({
      outcome: blocker || now < hiccupUntil ? 'unreachable' : send(LOAD_TIMEOUT_MS),
    }),
    control: async () => reachesApi(),
    report: ({ adblockFlag }) => callApi(() => ({ adblockFlag: (flagged = adblockFlag) })),
    pause: async (ms) => void (now += ms),
  }).catch((error) => {
    if (error.message !== 'lost') throw error;
  });
  return flagged;
}

async function simulate(seed) {
  const random = seededRandom(seed);
  let innocentLocked = 0;
  for (let check = 0; check < INNOCENT_CHECKS; check++) {
    if (await checkLocks(random, pickNetwork(random), false)) innocentLocked++;
  }
  const caughtAt = Array(CHECKS_EACH).fill(0);
  for (let member = 0; member < MEMBERS_WITH_BLOCKER; member++) {
    const network = pickNetwork(random);
    for (let check = 0; check < CHECKS_EACH; check++) {
      if (!(await checkLocks(random, network, true))) continue;
      caughtAt[check]++;
      break;
    }
  }
  return { innocentLocked, caughtAt };
}

it('locks nobody in 10,000 checks on flaky networks, and catches 99% of blockers in three', async () => {
  const { innocentLocked, caughtAt } = await simulate(20270106);
  const caught = caughtAt.reduce((sum, count) => sum + count);

  expect(innocentLocked).toBe(0);
  expect(caught / MEMBERS_WITH_BLOCKER).toBeGreaterThanOrEqual(0.99);
});
