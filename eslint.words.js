import lingui from 'eslint-plugin-lingui';
import typescript from 'typescript-eslint';

/** Props whose value is shown or read aloud, even when it is one word in lower case. */
const SHOWN = '/^(label|title|subtitle|message|hint|placeholder|caption|aria-label)$/';
const WORD = '/[A-Za-z]{2}/';
const message = 'Members see this, so write it as t`…`.';

/** Every word that the app shows comes from the catalogue. */
export default [
  {
    files: ['app/src/{app,components,lib}/**/*.{ts,tsx}'],
    // Crash reports are read by developers.
    ignores: ['**/__tests__/**', 'app/src/lib/crashes/{device.web,options,scrub}.ts'],
    languageOptions: { parser: typescript.parser },
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Keys, routes and units: no space, and not a capitalised word. Then BBCode, and a style.
          ignore: ['^(?![A-Z][a-z-]+\\W*$)\\S+$', '^\\[', '^underline line-through$'],
          ignoreNames: ['displayName', 'Authorization', 'fontFamily', 'boxShadow', 'NEWER_DOMAINS'],
          ignoreFunctions: ['Error', 'console.*', '*.querySelector', 'themedStyles', 'require'],
        },
      ],
      'lingui/t-call-in-function': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-expression-in-message': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: `JSXText[value=${WORD}]`, message },
        { selector: `JSXAttribute[name.name=${SHOWN}] > Literal[value=${WORD}]`, message },
        { selector: `Property[key.name=${SHOWN}] > Literal.value[value=${WORD}]`, message },
        {
          selector:
            'TemplateLiteral:not(TaggedTemplateExpression > *):not(NewExpression > *):not(CallExpression[callee.property.name=includes] > *):not(Property[key.name=/^(boxShadow|Authorization)$/] *) > TemplateElement[value.raw=/[A-Za-z]{2}[,:.]? | [A-Za-z]{2}/]',
          message,
        },
      ],
    },
  },
];
