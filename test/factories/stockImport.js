const CELLS = {
  gtin: '8699999000010',
  name: 'Vitanova D3 K2 Damla 20 ml',
  batch: 'B5542',
  expiry: '31.03.2031',
  qty: '40',
  price: '100,00',
};

export const buildImportRow = overrides => ({
  number: 2,
  status: 'new',
  cells: CELLS,
  shipped_qty: 0,
  gtin: '08699999000010',
  product_name: CELLS.name,
  stock: {
    batch: 'B5542',
    expiry_date: '2031-03-31',
    qty_available: 40,
    reserved_qty: 0,
    list_unit_price_kurus: 10000,
  },
  existing_offer: null,
  problems: [],
  ...overrides,
});

export const buildAmbiguousRow = overrides =>
  buildImportRow({
    status: 'needs_correction',
    cells: { ...CELLS, price: '1.250' },
    stock: null,
    problems: [
      {
        field: 'price',
        code: 'ambiguous_price',
        message: '“1.250” hangi fiyat?',
        readings: ['1250.00', '1.25'],
      },
    ],
    ...overrides,
  });

export const buildImportPreview = (rows, overrides) => ({
  rows,
  columns: Object.entries(CELLS).map(([title, example]) => ({
    title,
    example,
  })),
  mapping: { gtin: 0, name: 1, batch: 2, expiry: 3, qty: 4, price: 5 },
  sheet_names: [],
  sheet_index: 0,
  ...overrides,
});

export const buildImportResult = overrides => ({
  new_count: 1,
  draft_count: 0,
  update_count: 0,
  review_count: 0,
  skipped_rows: [],
  ...overrides,
});
