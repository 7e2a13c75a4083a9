import { z } from 'zod';
import { countDaysUntil } from '../../../../utils/dates';
import { parseExpiry } from '../../../../utils/expiryInput';
import {
  createIntegerSchema,
  createPriceSchema,
  createReporter,
  createTextSchema,
  isAtMost,
  isBelow,
  MAX_QTY,
} from '../../../../utils/fieldSchemas';
import { createStepsSchema } from './expirySteps';
import { parseTerms } from './listingValues';

const checkTiers = (t, terms, report) =>
  terms.tiers.forEach((tier, index) => {
    const previous = terms.tiers[index - 1];
    const pricePath = ['tiers', index, 'unit_price_kurus'];
    if (previous && isAtMost(tier.min_qty, previous.min_qty)) {
      report(
        ['tiers', index, 'min_qty'],
        t('listings.errors.tierOrder', { qty: previous.min_qty }),
      );
    }
    if (isBelow(terms.list_unit_price_kurus, tier.unit_price_kurus)) {
      report(pricePath, t('listings.errors.tierAboveList'));
    } else if (
      previous &&
      isBelow(previous.unit_price_kurus, tier.unit_price_kurus)
    ) {
      report(pricePath, t('listings.errors.tierAbovePrevious'));
    }
  });

const checkMinimumPrice = (t, terms, report) => {
  const minimumKurus = terms.expiry_pricing?.min_unit_price_kurus ?? null;
  if (terms.tiers.some(tier => isBelow(tier.unit_price_kurus, minimumKurus))) {
    report(
      ['expiry_pricing', 'min_unit_price_kurus'],
      t('listings.errors.minimumAboveTier'),
    );
  }
};

/** `listing` is the one being edited, if any. It may keep a stock of 0 and a near expiry. */
const createListingSchema = (t, minShelfLifeDays, listing) =>
  z
    .object({
      product: z.any().refine(Boolean, t('listings.errors.productRequired')),
      status: z.string().nullable(),
      batch: z.string(),
      expiry_date: createTextSchema(
        text => !parseExpiry(text) && t('listings.errors.expiryFormat'),
      ),
      qty_available: createIntegerSchema(
        t,
        listing?.qty_available === 0 ? 0 : 1,
        Math.max(MAX_QTY, listing?.qty_available ?? 0),
      ),
      list_unit_price_kurus: createPriceSchema(t),
      tiers: z.array(
        z.object({
          min_qty: createIntegerSchema(t, 1, MAX_QTY),
          unit_price_kurus: createPriceSchema(t),
        }),
      ),
      expiry_pricing: z.discriminatedUnion('is_enabled', [
        z.object({ is_enabled: z.literal(false) }),
        z.object({
          is_enabled: z.literal(true),
          steps: createStepsSchema(t),
          min_unit_price_kurus: createPriceSchema(t),
        }),
      ]),
    })
    .superRefine((values, context) => {
      const report = createReporter(context);
      const terms = parseTerms(values);
      if (terms.batch === '' && (values.status ?? listing.status) !== 'draft') {
        report(['batch'], t('listings.errors.batchRequired'));
      }
      const keepsExpiry =
        values.status === null && terms.expiry_date === listing.expiry_date;
      if (
        terms.expiry_date &&
        !keepsExpiry &&
        countDaysUntil(terms.expiry_date) < minShelfLifeDays
      ) {
        report(
          ['expiry_date'],
          t('listings.errors.expiryTooSoon', { days: minShelfLifeDays }),
        );
      }
      checkTiers(t, terms, report);
      checkMinimumPrice(t, terms, report);
    });

export default createListingSchema;
