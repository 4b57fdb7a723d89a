function formatDuration({ value, unit }, t) {
  return t(`paywall.durations.${unit}`, { count: value });
}

/** The texts that describe the store's offer of `{ price, period, trialPeriod }`. */
export function getOfferText({ price, period, trialPeriod }, t) {
  const values = {
    price,
    period:
      period.value === 1
        ? t(`paywall.units.${period.unit}`)
        : formatDuration(period, t),
    trial: trialPeriod && formatDuration(trialPeriod, t),
  };
  const variantKey = trialPeriod ? 'paywall.trialOffer' : 'paywall.paidOffer';

  return {
    title: t(`${variantKey}.title`, values),
    detail: t(`${variantKey}.detail`, values),
    terms: t(`${variantKey}.terms`, values),
    perPeriod: `/ ${values.period}`,
  };
}
