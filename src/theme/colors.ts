export const colors = {
  screenBackground: '#000000',
  surfaceLow: '#0E0E10',
  surfaceHigh: '#15161B',
  controlFill: '#22232A',
  trackFill: '#33353D',
  videoLabelFill: 'rgba(0, 0, 0, 0.68)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  overlayOutline: 'rgba(0, 0, 0, 0.35)',

  panelBorder: 'rgba(255, 255, 255, 0.08)',
  controlBorder: 'rgba(255, 255, 255, 0.14)',
  accentBorder: 'rgba(255, 91, 87, 0.28)',

  contentPrimary: '#FFFFFF',
  contentSecondary: '#B0B2BA',
  contentTertiary: '#94969F',

  /** Too dark for text on black: use `accentText`. */
  accentFill: '#C91D24',
  accentText: '#FF5B57',
  accentContainer: '#2B1215',
  accentGradientStart: '#DC262C',
  accentGradientEnd: '#9A1117',
  accentShadow: 'rgba(201, 29, 36, 0.35)',

  bestScoreColor: '#F1D48D',
  bestBadgeText: '#1A1405',
  racketLineColor: '#F1D48D',

  positiveText: '#4ADE9A',
  positiveContainer: '#12301F',
  negativeDeltaText: '#D4D6DC',
  negativeDeltaContainer: '#2A2B33',

  courtFar: '#193A69',
  courtNear: '#132B4F',

  paywallBorder: 'rgba(220, 38, 44, 0.7)',
  selectedPlanFill: '#220C0F',
} as const;

export type ColorName = keyof typeof colors;
