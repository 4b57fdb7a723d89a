/**
 * Splits monthly cost among cards. Returns [{ currency, total, shares }], with
 * shares ({ card, fraction }) largest first: one group in the home currency when
 * conversion has an amount, otherwise one group for each entry of totals.
 */
export function getCostGroups(renewals, totals, conversion) {
  if (conversion && conversion.amount !== null) {
    const { homeCurrency, rates, amount } = conversion;
    const getCost = ({ monthlyPrice, currency }) =>
      monthlyPrice * (currency === homeCurrency ? 1 : rates[currency]);
    return [
      {
        currency: homeCurrency,
        total: amount,
        isConverted: true,
        shares: getShares(renewals, getCost),
      },
    ];
  }

  return totals.map(({ currency, amount }) => ({
    currency,
    total: amount,
    isConverted: false,
    shares: getShares(
      renewals.filter(({ plan }) => plan.currency === currency),
      plan => plan.monthlyPrice,
    ),
  }));
}

function getShares(renewals, getCost) {
  const costs = renewals
    .map(({ card, plan }) => ({ card, cost: getCost(plan) }))
    .filter(({ cost }) => cost > 0);
  const totalCost = costs.reduce((sum, { cost }) => sum + cost, 0);
  return costs
    .map(({ card, cost }) => ({ card, fraction: cost / totalCost }))
    .sort((first, second) => second.fraction - first.fraction);
}
