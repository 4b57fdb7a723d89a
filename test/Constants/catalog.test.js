import glyphMap from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import { parse } from 'react-native-svg';
import providerLogos from '../../src/assets/providerLogos.json';
import { ICON_KEYS } from '../../src/Constants/cardStyles';
import { CURRENCIES } from '../../src/Constants/currencies';
import { PLAN_PRESETS } from '../../src/Constants/planPresets';
import { PROVIDERS } from '../../src/Constants/providers';
import { findPreset, findProvider } from '../../src/Utils/providerCatalog';

test('every provider is found by its id', () => {
  expect(
    PROVIDERS.filter(provider => findProvider(provider.id) !== provider),
  ).toEqual([]);
});

test('every preset belongs to a provider and is found by its id', () => {
  const presets = Object.values(PLAN_PRESETS).flat();
  expect(presets.filter(preset => findPreset(preset.id) !== preset)).toEqual(
    [],
  );
});

test('every icon key is a Material glyph or a bundled logo', () => {
  const logoKeys = Object.keys(providerLogos).map(id => `logo:${id}`);
  const nonGlyphKeys = ICON_KEYS.filter(iconKey => !(iconKey in glyphMap));
  expect(nonGlyphKeys.sort()).toEqual(logoKeys.sort());
});

test("every provider's icon can be picked", () => {
  expect(ICON_KEYS).toEqual(
    expect.arrayContaining(PROVIDERS.map(({ iconKey }) => iconKey)),
  );
});

test('every logo parses as a scalable, tintable SVG', () => {
  for (const svgText of Object.values(providerLogos)) {
    expect(parse(svgText).props).toEqual({
      fill: 'currentColor',
      fillRule: 'evenodd',
      viewBox: '0 0 24 24',
    });
  }
});

test('the currency list has current currencies only, once each', () => {
  const codes = CURRENCIES.map(({ code }) => code);
  expect(codes).toEqual([...new Set(codes)].sort());
  expect(codes.filter(code => code.startsWith('X'))).toEqual([
    'XAF',
    'XCD',
    'XCG',
    'XOF',
    'XPF',
  ]);
});
