const formatShelfLife = (t, months) =>
  months === 0
    ? t('shoppingList.shelfLife.any')
    : t('shoppingList.shelfLife.months', { count: months });

export default formatShelfLife;
