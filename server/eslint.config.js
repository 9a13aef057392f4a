import js from '@eslint/js';
import globals from 'globals';
import { readdirSync } from 'node:fs';

// A directory of src/ may import only those before it. Add a directory when another one imports it.
const IMPORT_ORDER = [
  'db',
  'accounts',
  'changeLog',
  'http',
  'audit',
  'review',
  'jobs',
  'patrolSchedules',
  'staffingRules',
  'sites',
  'users',
  'devices',
  'accessControl',
  'alerts',
  'parkingRules',
  'hosts',
  'watchlist',
  'visitors',
  'visits',
  'feeCollections',
  'recurringPasses',
  'patrolRoutes',
  'checkpoints',
  'staffing',
  'scheduledPatrols',
  'overduePatrols',
  'timeEntries',
  'siteLog',
  'incidents',
  'media',
  'organisation',
  'evacuations',
  'rollCalls',
  'erasure',
];

function listSourceDirectories() {
  return readdirSync(new URL('src', import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

function buildImportRule(directory) {
  const index = IMPORT_ORDER.indexOf(directory);
  const allowedDirectories = index === -1 ? IMPORT_ORDER : IMPORT_ORDER.slice(0, index);
  const patterns = listSourceDirectories()
    .filter((other) => !allowedDirectories.includes(other))
    .map((other) => ({
      regex: `^(\\.\\./)+${other}/`,
      message: `"${other}" must precede "${directory}" in IMPORT_ORDER of eslint.config.js.`,
    }));
  return {
    files: [`src/${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  ...listSourceDirectories().map(buildImportRule),
];
