// Converts between a listing and the editor's values, whose names are the API's field paths.
import { parseExpiry } from '../../../../utils/expiryInput';
import { parseInteger, parseKurus } from '../../../../utils/fieldSchemas';
import { DEFAULT_STEP_VALUES, formatStep, parseStep } from './expirySteps';

export const EMPTY_TIER = { min_qty: '', unit_price_kurus: '' };

export const NEW_LISTING_VALUES = {
  product: null,
  // The status that the pressed button asks for; null keeps an existing listing's.
  status: 'active',
  batch: '',
  expiry_date: '',
  qty_available: '',
  list_unit_price_kurus: '',
  tiers: [{ ...EMPTY_TIER, min_qty: '1' }],
  expiry_pricing: {
    is_enabled: false,
    steps: DEFAULT_STEP_VALUES,
    min_unit_price_kurus: '',
  },
};

export const formatListing = (listing, { formatDate, formatKurus }) => ({
  product: listing.product,
  status: null,
  batch: listing.batch,
  expiry_date: formatDate(listing.expiry_date, 'numeric'),
  qty_available: String(listing.qty_available),
  list_unit_price_kurus: formatKurus(listing.list_unit_price_kurus),
  tiers: listing.tiers.map(tier => ({
    min_qty: String(tier.min_qty),
    unit_price_kurus: formatKurus(tier.unit_price_kurus),
  })),
  expiry_pricing: listing.expiry_pricing
    ? {
        is_enabled: true,
        steps: listing.expiry_pricing.steps.map(formatStep),
        min_unit_price_kurus: formatKurus(
          listing.expiry_pricing.min_unit_price_kurus,
        ),
      }
    : NEW_LISTING_VALUES.expiry_pricing,
});

/** Returns the terms as the API takes them, with null for each value that does not parse. */
export const parseTerms = ({ expiry_pricing: pricing, ...values }) => ({
  batch: values.batch.trim(),
  expiry_date: parseExpiry(values.expiry_date),
  qty_available: parseInteger(values.qty_available),
  list_unit_price_kurus: parseKurus(values.list_unit_price_kurus),
  tiers: values.tiers.map(tier => ({
    min_qty: parseInteger(tier.min_qty),
    unit_price_kurus: parseKurus(tier.unit_price_kurus),
  })),
  expiry_pricing: pricing.is_enabled
    ? {
        steps: pricing.steps.map(parseStep),
        min_unit_price_kurus: parseKurus(pricing.min_unit_price_kurus),
      }
    : null,
});

const isComplete = row => !Object.values(row).includes(null);

/** Returns the terms without their unfinished rows, or null while no price can be previewed. */
export const parsePreviewTerms = values => {
  const terms = parseTerms(values);
  const tiers = terms.tiers.filter(isComplete);
  if (terms.list_unit_price_kurus === null || tiers.length === 0) {
    return null;
  }
  const pricing = terms.expiry_date && terms.expiry_pricing;
  return {
    ...terms,
    tiers,
    expiry_pricing: pricing && {
      steps: pricing.steps.filter(
        step => isComplete(step) && step.discount_percent < 100,
      ),
      min_unit_price_kurus: pricing.min_unit_price_kurus ?? 1,
    },
  };
};
