const Sequencer = require('@jest/test-sequencer').default;

const drawsScreens = ({ path }) => path.endsWith('.tsx');

/**
 * With an empty cache, workers that each start on a screen all compile the whole app. So one does,
 * while the others run the tests that draw nothing.
 */
module.exports = class OneScreenFirst extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const screens = sorted.filter(drawsScreens);
    const others = sorted.filter((test) => !drawsScreens(test));
    return [...screens.slice(0, 1), ...others, ...screens.slice(1)];
  }
};
