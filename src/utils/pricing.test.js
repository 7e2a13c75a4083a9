import vectors from '../../server/tests/vectors/pricing.json';
import {
  applyBasisPoints,
  calculateDiscountTenths,
  getUnitPrice,
} from './pricing';

describe.each(vectors.cases)('$note', ({ input, expected }) => {
  test('the quantity selects the unit price', () => {
    expect(getUnitPrice(input, input.qty)).toBe(expected.unit_price_kurus);
  });

  test('the discount rounds half up to one decimal', () => {
    const tenths = calculateDiscountTenths(
      input.list_unit_price_kurus,
      expected.unit_price_kurus,
    );

    expect((tenths / 10).toFixed(1)).toBe(expected.discount_pct);
  });

  test('the commission rounds half up', () => {
    expect(
      applyBasisPoints(
        expected.goods_total_kurus,
        input.commission_basis_points,
      ),
    ).toBe(expected.commission_kurus);
  });
});
