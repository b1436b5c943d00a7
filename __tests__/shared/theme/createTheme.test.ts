import {colord} from 'colord';
import fc from 'fast-check';

import {createTheme} from '@/shared/theme/createTheme';

const SURFACES = ['background', 'inset', 'card', 'brand-soft'];

const brandColor = fc
  .integer({min: 0, max: 0xffffff})
  .map(value => `#${value.toString(16).padStart(6, '0')}`);
const propertyOptions = {
  seed: 20270110,
  numRuns: 300,
  examples: [['#ffffff'], ['#000000'], ['#ffd600'], ['#777777']],
};

function expectReadable(colors, textName, fillName) {
  expect(
    colord(colors[textName]).contrast(colors[fillName]),
  ).toBeGreaterThanOrEqual(4.5);
}

describe.each(['light', 'dark'])('the %s theme', scheme => {
  function assertForAnyBrand(check) {
    fc.assert(
      fc.property(brandColor, brand =>
        check(createTheme(scheme, brand).colors),
      ),
      propertyOptions,
    );
  }

  test('has readable text on any brand colour', () => {
    assertForAnyBrand(colors => {
      expectReadable(colors, 'on-brand', 'brand');
      expectReadable(colors, 'on-header', 'header');
    });
  });

  test.each(['brand-text', 'content', 'muted'])(
    'has readable %s on every surface',
    textName => {
      assertForAnyBrand(colors =>
        SURFACES.forEach(surface => expectReadable(colors, textName, surface)),
      );
    },
  );

  test.each(['success', 'danger', 'warning', 'info'])(
    'has readable %s text',
    tone => {
      const {colors} = createTheme(scheme, '#0B6E6E');

      [`${tone}-soft`, 'background', 'card'].forEach(fill =>
        expectReadable(colors, tone, fill),
      );
    },
  );
});

test('brand text in the dark theme is bright and keeps its saturation', () => {
  const {colors} = createTheme('dark', '#0B6E6E');
  const text = colord(colors['brand-text']);

  expect(text.contrast(colors['brand-soft'])).toBeGreaterThanOrEqual(7);
  expect(text.toHsl().s).toBeGreaterThan(75);
});
