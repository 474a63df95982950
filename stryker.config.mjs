export default {
  testRunner: 'jest',
  jest: {
    config: {
      preset: undefined,
      setupFilesAfterEnv: [],
      testEnvironment: 'node',
      testMatch: ['**/tests/utils/flying/{judgeHour,outlook}.test.ts'],
    },
    enableFindRelatedTests: false,
  },
  coverageAnalysis: 'perTest',
  mutate: [
    'src/utils/flying/{rules,verdict,conditions,runwayWind,severity,judgeHour,slots,bestWindow,outlook,rounding}.ts',
  ],
  ignorePatterns: ['android', 'ios', 'dist', 'assets', 'docs'],
  reporters: ['clear-text'],
  clearTextReporter: { reportTests: false, logTests: false },
  thresholds: { break: 95 },
};
