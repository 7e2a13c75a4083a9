import { z } from 'zod';

const MAX_REASON_LENGTH = 500;

export const createReasonSchema = (t, requiredMessage) =>
  z.object({
    reason: z
      .string()
      .trim()
      .min(1, requiredMessage)
      .max(
        MAX_REASON_LENGTH,
        t('staff.reason.tooLong', { maxLength: MAX_REASON_LENGTH }),
      ),
  });
