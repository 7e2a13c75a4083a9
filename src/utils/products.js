// The values that the server accepts for a product.
export const MAX_PRODUCT_NAME_LENGTH = 160;
export const PRODUCT_FORMS = [
  'box',
  'bottle',
  'tube',
  'pump',
  'jar',
  'dropper',
];
export const VAT_PERCENTS = [1, 10, 20];
