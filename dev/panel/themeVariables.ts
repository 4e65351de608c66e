import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorName,
} from '../../src/theme/colors';

/** The app's color tokens as CSS custom properties. */
export const THEME_VARIABLES = Object.fromEntries(
  (Object.keys(LIGHT_COLORS) as ColorName[]).map(name => [
    `--${name}`,
    `light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`,
  ]),
);
