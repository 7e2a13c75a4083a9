import { render, screen } from '@testing-library/react-native';
import Typography from './Typography';

test.each([
  ['ayse.kaya@raftan.example', 'ayse|.kaya|@raftan|.example'],
  ['miadi_yaklasanlar.csv', 'miadi_|yaklasanlar|.csv'],
  ['stok.csv', 'stok.csv'],
  ['₺1.234.567.890,00', '₺1.234.567.890,00'],
  ['Gönderilemeyenlerden. Sonra', 'Gönderilemeyenlerden. Sonra'],
])('%s can break as %s', (text, expected) => {
  render(<Typography>{text}</Typography>);

  expect(screen.getByText(expected.replace(/\|/g, '\u200b'))).toBeVisible();
});

test.each([
  ['Damla 20 ml', 'Damla 20~ml'],
  ['Krem SPF 50+ 75 g', 'Krem SPF~50+ 75~g'],
  ['3 gün', '3 gün'],
])('%s keeps its units as %s', (text, expected) => {
  render(<Typography>{text}</Typography>);

  expect(screen.getByText(text)).toHaveTextContent(
    expected.replace(/~/g, '\u00a0'),
    { normalizer: value => value },
  );
});

test('selectable text has no added characters', () => {
  render(<Typography selectable>ayse.kaya@raftan.example</Typography>);

  expect(screen.getByText('ayse.kaya@raftan.example')).toBeVisible();
});

test('a screen reader gets the text without the added characters', () => {
  render(<Typography>ayse.kaya@raftan.example</Typography>);

  expect(screen.getByText(/^ayse/)).toHaveAccessibleName(
    'ayse.kaya@raftan.example',
  );
});
