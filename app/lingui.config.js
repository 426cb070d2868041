/* global __dirname */
const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');

/** The contract runs without Babel, so it declares its sentences as `phrase(code, english)`. */
const phraseExtractor = {
  match: (filename) => /contract[\\/]src[\\/]/.test(filename),
  extract(filename, code, onMessage) {
    const ts = require('typescript');
    const visit = (node) => {
      if (ts.isCallExpression(node) && node.expression.text === 'phrase') {
        if (!node.arguments.every(ts.isStringLiteralLike))
          throw new Error(`${filename}: phrase() takes two string literals.`);
        const [id, message] = node.arguments.map((literal) => literal.text);
        onMessage({ id, message, origin: [filename, 0] });
      }
      ts.forEachChild(node, visit);
    };
    visit(ts.createSourceFile(filename, code, ts.ScriptTarget.Latest));
  },
};

const macroExtractor = {
  match: (filename) => !phraseExtractor.match(filename) && /\.tsx?$/.test(filename),
  extract: (...input) => require('@lingui/cli/api').extractor.extract(...input),
};

module.exports = {
  sourceLocale: 'en',
  locales: readdirSync(join(__dirname, 'locales')).map((file) => parse(file).name),
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: ['<rootDir>/src', '<rootDir>/../contract/src'],
      exclude: ['**/__tests__/**', '**/testing/**'],
    },
  ],
  formatOptions: { lineNumbers: false },
  extractors: [phraseExtractor, macroExtractor],
  runtimeConfigModule: { i18n: ['@rpg/contract/i18n', 'i18n'] },
};
