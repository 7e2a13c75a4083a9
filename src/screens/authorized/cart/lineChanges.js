export const needsReview = line =>
  Boolean(line.previous || line.unavailability_reason);

/** Returns the `title` and `message` that explain a changed or unavailable line. */
export const describeLineChange = (line, t, { formatInteger, formatKurus }) => {
  const { current, previous, unavailability_reason: reason } = line;
  if (reason) {
    return {
      title: t('cart.unavailable.title'),
      message: t(`cart.unavailable.reasons.${reason}`),
    };
  }

  const formatChange = (name, formatValue) =>
    previous[name] !== current[name] &&
    `${formatValue(previous[name])} → ${formatValue(current[name])}`;
  const price = formatChange('unit_price_kurus', formatKurus);
  const stock = formatChange('qty_available', formatInteger);
  const qty = formatChange('qty', formatInteger);
  const message = [
    price,
    stock && t('cart.changes.stockFigures', { change: stock }),
    qty && t('cart.changes.qtyFigures', { change: qty }),
  ]
    .filter(Boolean)
    .join('\n');

  if (price && stock) {
    return { title: t('cart.changes.priceAndStock'), message };
  }
  return {
    title: price ? t('cart.changes.price') : t('cart.changes.stock'),
    message,
  };
};
