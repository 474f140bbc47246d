const Sequencer = require('@jest/test-sequencer').default;

const isRule = test => test.context.config.displayName.name === 'rules';
const isMonkey = test => /monkey\.test\.js$/.test(test.path);

/**
 * One worker starts on the longest test, and compiles the app, while the
 * others run the rules. Otherwise all of them would compile it at once.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const slowestFirst = super.sort(tests);
    const [first, ...monkeys] = slowestFirst.filter(isMonkey);
    const rules = slowestFirst.filter(isRule);
    return [...new Set([first ?? [], rules, monkeys, slowestFirst].flat())];
  }
};
