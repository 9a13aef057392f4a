const { default: DefaultSequencer } = require('@jest/test-sequencer');

const APP_TEST_PATTERN = /\/test\/(screens|layout|platform)\//;

/**
 * With a cold cache, workers that load the app at the same time each transform all of its modules.
 * So one app test per project starts first, and the others follow the tests that do not load it.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter((test) => APP_TEST_PATTERN.test(test.path));
    const otherTests = sortedTests.filter((test) => !appTests.includes(test));
    const isFirstOfProject = (test) =>
      test === appTests.find((appTest) => appTest.context === test.context);
    return [
      ...appTests.filter(isFirstOfProject),
      ...otherTests,
      ...appTests.filter((test) => !isFirstOfProject(test)),
    ];
  }
};
