// ESLint's own rule against cycles skips imports of types.
module.exports = {
  forbidden: [{ name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./app/tsconfig.json') },
    enhancedResolveOptions: { exportsFields: ['exports'] },
    includeOnly: '^(app|contract|server)/src',
  },
};
