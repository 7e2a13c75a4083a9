/** Returns the unit count that the buyer claims, per order line id. */
export const getClaimedQuantities = dispute =>
  Object.fromEntries(dispute.lines.map(line => [line.order_line_id, line.qty]));

export const countUnits = lines =>
  lines.reduce((unitCount, line) => unitCount + line.qty, 0);

/** Returns the order lines that `quantities` selects, each with the selected `qty`. */
export const selectLines = (orderLines, quantities) =>
  orderLines
    .map(line => ({ ...line, qty: quantities[line.id] ?? 0 }))
    .filter(line => line.qty > 0);

export const calculateGoodsKurus = lines =>
  lines.reduce((sum, line) => sum + line.qty * line.unit_price_kurus, 0);
