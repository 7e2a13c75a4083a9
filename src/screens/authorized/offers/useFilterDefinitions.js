import { addMonths } from 'date-fns/addMonths';
import { useTranslation } from 'react-i18next';
import { PRODUCT_CATEGORIES } from '../../../components/icons/PackageIllustration';
import useFormatters from '../../../hooks/useFormatters';
import { getIstanbulNow, toIsoDate } from '../../../utils/dates';
import { PROVINCE_OPTIONS } from '../../../utils/provinces';

const SHELF_LIFE_MONTHS = [3, 6, 12, 24];
const DISCOUNT_PERCENTS = [10, 15, 20, 30, 40, 50];

export const countFilters = filters =>
  Object.values(filters).filter(value => value !== undefined).length;

/**
 * The filters by query parameter name. `formatValue` gives the label of a chip that is set, and
 * the value of the option that clears a filter is undefined.
 */
const useFilterDefinitions = () => {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const anyOption = { value: undefined, label: t('search.filters.any') };
  const formatCategory = category => t(`common.categories.${category}`);
  const formatMinDiscount = percent =>
    t('search.filters.minDiscount', { percent: formatPercent(percent) });

  return {
    city: {
      chipLabel: t('search.filters.city'),
      title: t('search.filters.cityTitle'),
      formatValue: city => city,
      options: [anyOption, ...PROVINCE_OPTIONS],
    },
    expiry_after: {
      chipLabel: t('search.filters.expiry'),
      title: t('search.filters.expiryTitle'),
      formatValue: date =>
        t('search.filters.expiryAfter', { date: formatDate(date, 'numeric') }),
      options: [
        anyOption,
        ...SHELF_LIFE_MONTHS.map(monthCount => ({
          value: toIsoDate(addMonths(getIstanbulNow(), monthCount)),
          label: t('search.filters.shelfLife', { monthCount }),
        })),
      ],
    },
    min_discount_percent: {
      chipLabel: t('search.filters.discount'),
      title: t('search.filters.discount'),
      formatValue: formatMinDiscount,
      options: [
        anyOption,
        ...DISCOUNT_PERCENTS.map(value => ({
          value,
          label: formatMinDiscount(value),
        })),
      ],
    },
    category: {
      chipLabel: t('search.filters.category'),
      title: t('search.filters.category'),
      formatValue: formatCategory,
      options: [
        anyOption,
        ...PRODUCT_CATEGORIES.map(value => ({
          value,
          label: formatCategory(value),
        })),
      ],
    },
  };
};

export default useFilterDefinitions;
