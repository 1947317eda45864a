const colorLiteralRule = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Use a color token from src/theme.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!.storybook', 'build/', 'coverage/', 'test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['src/**', 'platform/**'],
      excludedFiles: ['src/theme/**', '*.test.*'],
      rules: { 'no-restricted-syntax': ['error', colorLiteralRule] },
    },
  ],
};
