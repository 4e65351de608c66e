import type {TextStyle} from 'react-native';

export const FONTS = {
  semiBold: 'NunitoSans-SemiBold',
  bold: 'NunitoSans-Bold',
  extraBold: 'NunitoSans-ExtraBold',
};

export const TEXT_STYLES = {
  /** An instrument's number. Its size follows the instrument. */
  display: {fontFamily: FONTS.extraBold, fontSize: 56},
  title: {fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 36},
  value: {fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 33},
  subtitle: {fontFamily: FONTS.extraBold, fontSize: 21, lineHeight: 28},
  headline: {fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 23},
  bodyStrong: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19},
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  footnote: {fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15},
} satisfies Record<string, TextStyle>;

/** For text that shrinks to fit: iOS does not shrink a set line height, and then reduces the font to 4 points. */
export const FONT_LINE_HEIGHT: TextStyle = {lineHeight: undefined};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text follows Dynamic Type up to these factors. Text that is already large grows less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1,
  title: 1.2,
  value: 1.25,
  subtitle: 1.4,
  headline: 1.6,
  bodyStrong: 2,
  body: 2,
  captionStrong: 1.8,
  caption: 2,
  label: 1.5,
  footnote: 1.2,
};
