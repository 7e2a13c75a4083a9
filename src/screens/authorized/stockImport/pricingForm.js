import { z } from 'zod';
import {
  createIntegerSchema,
  createReporter,
  isAtMost,
  isBelow,
  MAX_QTY,
  parseInteger,
} from '../../../utils/fieldSchemas';
import {
  createStepsSchema,
  DEFAULT_STEP_VALUES,
  formatStep,
  parseStep,
} from '../listings/editor/expirySteps';

const MAX_DISCOUNT_PERCENT = 90;
const DEFAULT_MIN_PRICE_PERCENT = 50;

export const DEFAULT_PRICING = {
  tiers: [
    { min_qty: 1, discount_percent: 10 },
    { min_qty: 5, discount_percent: 18 },
    { min_qty: 20, discount_percent: 25 },
  ],
  expiry_pricing: null,
};

export const formatPricing = ({ tiers, expiry_pricing: expiryPricing }) => ({
  tiers: tiers.map(tier => ({
    min_qty: String(tier.min_qty),
    discount_percent: String(tier.discount_percent),
  })),
  expiry_pricing: {
    is_enabled: expiryPricing !== null,
    steps: expiryPricing?.steps.map(formatStep) ?? DEFAULT_STEP_VALUES,
    min_price_percent: String(
      expiryPricing?.min_price_percent ?? DEFAULT_MIN_PRICE_PERCENT,
    ),
  },
});

export const parsePricing = ({ tiers, expiry_pricing: expiryPricing }) => ({
  tiers: tiers.map(tier => ({
    min_qty: parseInteger(tier.min_qty),
    discount_percent: parseInteger(tier.discount_percent),
  })),
  expiry_pricing: expiryPricing.is_enabled
    ? {
        steps: expiryPricing.steps.map(parseStep),
        min_price_percent: parseInteger(expiryPricing.min_price_percent),
      }
    : null,
});

const checkPricing = (t, { tiers, expiry_pricing: expiryPricing }, report) => {
  tiers.slice(1).forEach((tier, previousIndex) => {
    const previous = tiers[previousIndex];
    const path = ['tiers', previousIndex + 1];
    if (isAtMost(tier.min_qty, previous.min_qty)) {
      report(
        [...path, 'min_qty'],
        t('listings.errors.tierOrder', { qty: previous.min_qty }),
      );
    }
    if (isBelow(tier.discount_percent, previous.discount_percent)) {
      report(
        [...path, 'discount_percent'],
        t('stockImport.pricing.discountOrder'),
      );
    }
  });
  const lowestPricePercent = 100 - tiers[tiers.length - 1].discount_percent;
  if (expiryPricing?.min_price_percent > lowestPricePercent) {
    report(
      ['expiry_pricing', 'min_price_percent'],
      t('listings.errors.minimumAboveTier'),
    );
  }
};

export const createPricingSchema = t =>
  z
    .object({
      tiers: z.array(
        z.object({
          min_qty: createIntegerSchema(t, 1, MAX_QTY),
          discount_percent: createIntegerSchema(t, 0, MAX_DISCOUNT_PERCENT),
        }),
      ),
      expiry_pricing: z.discriminatedUnion('is_enabled', [
        z.object({ is_enabled: z.literal(false) }),
        z.object({
          is_enabled: z.literal(true),
          steps: createStepsSchema(t),
          min_price_percent: createIntegerSchema(t, 1, 100),
        }),
      ]),
    })
    .superRefine((values, context) =>
      checkPricing(t, parsePricing(values), createReporter(context)),
    );
