import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';

// Node would read this ES module as CommonJS, because of its .js extension.
const { module: theme } = await runnerImport(
  fileURLToPath(new URL('../src/theme/tokens.js', import.meta.url)),
);
const { darkColors, lightColors, radius, shadows, spacing, typography } = theme;

const MODULE_ID = 'virtual:tokens.css';
const SYSTEM_FONTS =
  "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif";
const ROOT_FONT_SIZE_PX = 16;

const toKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const formatPixels = value => `${value}px`;
const formatFont = ({ fontWeight, fontSize, lineHeight }) =>
  `${fontWeight} ${fontSize / ROOT_FONT_SIZE_PX}rem/${lineHeight / ROOT_FONT_SIZE_PX}rem ${SYSTEM_FONTS}`;

function declareVariables(prefix, tokens, formatValue = String) {
  return Object.entries(tokens)
    .map(
      ([name, value]) =>
        `--${prefix}-${toKebabCase(name)}: ${formatValue(value)};`,
    )
    .join('');
}

const STYLESHEET = `
:root {
  color-scheme: light;
  ${declareVariables('color', lightColors)}
  ${declareVariables('font', typography, formatFont)}
  ${declareVariables('space', spacing, formatPixels)}
  ${declareVariables('radius', radius, formatPixels)}
  ${declareVariables('shadow', shadows)}
}
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; ${declareVariables('color', darkColors)} }
}`;

/** Provides the theme tokens as CSS variables, such as `--color-text-secondary` and `--space-md`. */
export const tokensPlugin = {
  name: 'theme-tokens',
  resolveId: id => (id === MODULE_ID ? `\0${id}` : null),
  load: id => (id === `\0${MODULE_ID}` ? STYLESHEET : null),
};
