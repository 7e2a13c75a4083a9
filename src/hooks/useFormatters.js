import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../utils/dates';
import {
  formatBasisPoints,
  formatDecimal,
  formatDiscount,
  formatInteger,
  formatKurus,
  formatPercent,
} from '../utils/money';

/** The formatters of utils/, bound to the current language. */
const useFormatters = () => {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      formatBasisPoints: basisPoints =>
        formatBasisPoints(basisPoints, language),
      formatDate: (value, patternName) =>
        formatDate(value, patternName, language),
      formatDecimal: value => formatDecimal(value, language),
      formatDiscount: discountTenths =>
        formatDiscount(discountTenths, language),
      formatInteger: value => formatInteger(value, language),
      formatKurus: amountKurus => formatKurus(amountKurus, language),
      formatPercent: percent => formatPercent(percent, language),
    }),
    [language],
  );
};

export default useFormatters;
