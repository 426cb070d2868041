/* global __dirname */
const { getConfig } = require('@lingui/conf');

module.exports = (api) => {
  api.cache(true);
  const linguiConfig = getConfig({ cwd: __dirname });
  return {
    presets: ['babel-preset-expo'],
    // Releases keep the English sentences, so the app runs without a compiled catalogue.
    plugins: [['@lingui/babel-plugin-lingui-macro', { linguiConfig, stripMessageField: false }]],
  };
};
