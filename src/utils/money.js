const SEPARATORS = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

export const formatInteger = (value, language) =>
  String(value).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group);

/** Formats an amount without the currency symbol: 416500 is "4.165,00" in Turkish. */
const formatAmount = (amountKurus, language) => {
  const lira = formatInteger(Math.floor(amountKurus / 100), language);
  const kurus = String(amountKurus % 100).padStart(2, '0');
  return `${lira}${SEPARATORS[language].decimal}${kurus}`;
};

export const formatKurus = (amountKurus, language) =>
  `${amountKurus < 0 ? '−' : ''}₺${formatAmount(Math.abs(amountKurus), language)}`;

export const formatDecimal = (value, language) =>
  String(value).replace('.', SEPARATORS[language].decimal);

export const formatPercent = (percent, language) =>
  language === 'tr' ? `%${formatDecimal(percent, language)}` : `${percent}%`;

export const formatBasisPoints = (basisPoints, language) =>
  formatPercent(basisPoints / 100, language);

/** Formats tenths of a percent with one decimal: 150 is "%15,0" in Turkish. */
export const formatDiscount = (discountTenths, language) =>
  formatPercent((discountTenths / 10).toFixed(1), language);
