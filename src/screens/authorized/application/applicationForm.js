import { z } from 'zod';
import {
  formatIban,
  formatPhone,
  hasIbanFormat,
  normalizeIban,
  normalizePhone,
  removeSeparators,
} from '../../../utils/identifiers';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_NUMBER_LENGTH = 24;

const createDigitsSchema = (pattern, message) =>
  z.string().refine(text => pattern.test(removeSeparators(text)), message);

export const createIbanSchema = t =>
  z
    .string()
    .refine(hasIbanFormat, t('application.errors.ibanFormat'))
    .refine(normalizeIban, t('application.errors.ibanChecksum'))
    .transform(normalizeIban);

/** The fields that staff can change after approval. */
export const createPharmacyDetailsSchema = t =>
  z.object({
    name: z.string().trim().min(1, t('application.errors.name')),
    phone: z.string().refine(normalizePhone, t('application.errors.phone')),
    city: z.string().min(1, t('application.errors.city')),
    district: z.string().min(1, t('application.errors.district')),
    address: z.string().trim().min(1, t('application.errors.address')),
  });

export const createApplicationSchema = t =>
  createPharmacyDetailsSchema(t).extend({
    license_no: createDigitsSchema(
      /^\d{5,10}$/,
      t('application.errors.licenseNo'),
    ),
    tax_no: createDigitsSchema(/^\d{10}$/, t('application.errors.taxNo')),
    iban: createIbanSchema(t),
    documents: z.array(z.any()).length(1, t('application.errors.document')),
    accepts_terms: z.literal(true, t('application.errors.terms')),
  });

export const getPharmacyDetailsDefaults = pharmacy => ({
  name: pharmacy?.name ?? '',
  phone: formatPhone(pharmacy?.phone ?? ''),
  city: pharmacy?.city ?? '',
  district: pharmacy?.district ?? '',
  address: pharmacy?.address ?? '',
});

/** `pharmacy` is the previous application, or null. */
export const getApplicationDefaults = pharmacy => ({
  ...getPharmacyDetailsDefaults(pharmacy),
  license_no: pharmacy?.license_no ?? '',
  tax_no: pharmacy?.tax_no ?? '',
  iban: formatIban(pharmacy?.iban ?? ''),
  documents: pharmacy?.license_document ? [pharmacy.license_document] : [],
  accepts_terms: false,
});

export const toApplicationRequest = ({ documents, ...values }) => ({
  ...values,
  license_upload_id: documents[0].id,
});
