import { z } from 'zod';
import {
  createIntegerSchema,
  createReporter,
  isAtMost,
  parseInteger,
} from '../../../../utils/fieldSchemas';

export const MAX_STEP_COUNT = 4;

export const DEFAULT_STEP_VALUES = [
  { months_before_expiry: '6', discount_percent: '10' },
  { months_before_expiry: '3', discount_percent: '25' },
];

export const parseStep = values => ({
  months_before_expiry: parseInteger(values.months_before_expiry),
  discount_percent: parseInteger(values.discount_percent),
});

export const formatStep = step => ({
  months_before_expiry: String(step.months_before_expiry),
  discount_percent: String(step.discount_percent),
});

export const createStepsSchema = t =>
  z
    .array(
      z.object({
        months_before_expiry: createIntegerSchema(t, 2, 24),
        discount_percent: createIntegerSchema(t, 1, 90),
      }),
    )
    .superRefine((values, context) => {
      const report = createReporter(context);
      const steps = values.map(parseStep);
      steps.slice(1).forEach((step, previousIndex) => {
        const previous = steps[previousIndex];
        const index = previousIndex + 1;
        if (
          isAtMost(previous.months_before_expiry, step.months_before_expiry)
        ) {
          report(
            [index, 'months_before_expiry'],
            t('listings.errors.stepMonths'),
          );
        }
        if (isAtMost(step.discount_percent, previous.discount_percent)) {
          report(
            [index, 'discount_percent'],
            t('listings.errors.stepDiscount'),
          );
        }
      });
    });
