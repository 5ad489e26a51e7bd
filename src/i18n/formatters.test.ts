import {setDeviceLocales} from '../../dev/testing/interactions';
import {createFormatters, formatDelta} from './formatters';

it.each([
  ['en', 'en-US', 'Dec 19'],
  ['en', 'en-GB', '19 Dec'],
  ['de', 'en-US', '19. Dez.'],
])(
  'formats a date in %s on a device set to %s as %s',
  (language, deviceLocale, expectedText) => {
    setDeviceLocales([deviceLocale]);
    const {formatDate} = createFormatters(language);

    expect(
      formatDate(new Date(2026, 11, 19), {day: 'numeric', month: 'short'}),
    ).toBe(expectedText);
  },
);

it('uses a decimal comma in German', () => {
  expect(createFormatters('de').formatNumber(0.25)).toBe('0,25');
});

it.each([
  [7, '+7'],
  [-4, '−4'],
  [0, '±0'],
])('formats a delta of %d as %s', (delta, expectedText) => {
  expect(formatDelta(delta)).toBe(expectedText);
});
