import type {TextStyle} from 'react-native';

/** One family per weight: Android finds a bundled font by its file name. */
export const fontFamilies = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

const {semiBold, bold, extraBold, black} = fontFamilies;

export const typography = {
  countdownValue: {fontFamily: black, fontSize: 220, lineHeight: 260},
  gaugeValue: {fontFamily: black, fontSize: 50, lineHeight: 54},
  scoreValue: {fontFamily: black, fontSize: 36, lineHeight: 40},
  displayTitle: {fontFamily: black, fontSize: 32, lineHeight: 37},
  messageTitle: {fontFamily: black, fontSize: 24, lineHeight: 28},
  sectionTitle: {fontFamily: extraBold, fontSize: 18, lineHeight: 24},
  buttonLabel: {fontFamily: extraBold, fontSize: 17, lineHeight: 22},
  rowTitle: {fontFamily: extraBold, fontSize: 16, lineHeight: 22},
  controlLabel: {fontFamily: extraBold, fontSize: 15, lineHeight: 20},
  chipLabel: {fontFamily: extraBold, fontSize: 13, lineHeight: 18},
  bodyLarge: {fontFamily: semiBold, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: semiBold, fontSize: 15, lineHeight: 20},
  captionText: {fontFamily: bold, fontSize: 13, lineHeight: 18},
  overlineText: {
    fontFamily: black,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
