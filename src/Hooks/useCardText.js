import { useTranslation } from 'react-i18next';
import { BalanceStatus, CheckOutcome } from '../Constants/enums';
import { findPreset } from '../Utils/providerCatalog';
import { getDaysUntilRenewal } from '../Utils/renewal';
import { joinCaptionParts, joinLabelParts } from '../Utils/text';
import { parseHttpUrl } from '../Utils/url';
import { useBalanceText } from './useBalanceText';
import { useFormatters } from './useFormatters';
import { useToday } from './useToday';

/** The headline is the balance if there is one, otherwise the price, otherwise the host. */
function getMainLines({ plan, checkConfig }, balance, t, formatters) {
  if (balance.amountText) {
    return {
      subtitle: plan ? formatters.formatPrice(plan) : t('dashboard.apiCredit'),
      headline: balance.amountText,
      headlineCaption: balance.caption,
      remainingFraction: balance.remainingFraction,
      isStale: balance.isStale,
    };
  }
  const isKeyRejected = balance.statusKey === BalanceStatus.AUTH_ERROR;
  if (plan) {
    const planName = findPreset(plan.presetId)?.name;
    return {
      subtitle: balance.statusText ?? planName ?? t('dashboard.monthlyPlan'),
      headline: formatters.formatAmount(plan.monthlyPrice, plan.currency),
      headlineCaption: t('common.perMonth'),
      isKeyRejected,
    };
  }
  const { url } = parseHttpUrl(checkConfig.endpointUrl);
  return {
    subtitle: balance.statusText ?? t('dashboard.noPlan'),
    hostText: url?.host ?? t('dashboard.noEndpoint'),
    isKeyRejected,
  };
}

/** The quota window that the headline belongs to, or the balances in other currencies. */
function getBalanceNote({ snapshot }, balance, t, formatters) {
  const limitWindow = snapshot.windows.find(
    ({ period }) => period === snapshot.limitPeriod,
  );

  return joinCaptionParts([
    limitWindow && t(`balance.period.${limitWindow.period}`),
    limitWindow?.resetsAt && formatters.formatResetTime(limitWindow.resetsAt),
    ...balance.otherAmountTexts,
  ]);
}

function getFlags({ snapshot }, balance, t, formatters) {
  const flags = [];
  if (balance.isLow) {
    flags.push({ icon: 'warning', label: t('balance.low') });
  }
  if (balance.isStale) {
    const dateTime = formatters.formatDateTime(snapshot.fetchedAt);
    flags.push(
      balance.statusKey === BalanceStatus.NETWORK_ERROR
        ? { icon: 'history', label: t('balance.asOf', { dateTime }) }
        : { icon: 'error', label: balance.statusText },
    );
  }
  return flags;
}

function getRenewalText(plan, today, t) {
  const days = getDaysUntilRenewal(plan.renewalDay, today);
  return days === 1
    ? t('dashboard.renewsTomorrow')
    : t('dashboard.renewsInDays', { days });
}

function getCheckText({ outcome, durationMs, httpStatus }, t) {
  if (durationMs === null) {
    return t(`check.outcome.${outcome}`);
  }
  const duration = t('check.duration', { durationMs });
  return outcome === CheckOutcome.OK ? duration : `${httpStatus} · ${duration}`;
}

/** The lines of a service card, and the accessibilityLabel that joins them. */
export function useCardText(service) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const balance = useBalanceText(service);
  const { card, plan, latestResult } = service;

  const lines = getMainLines(service, balance, t, formatters);
  const note =
    balance.amountText && getBalanceNote(service, balance, t, formatters);
  const flags = getFlags(service, balance, t, formatters);
  // The editor previews a plan before its renewal day is chosen.
  const renewalText = plan?.renewalDay && getRenewalText(plan, today, t);
  const checkText = latestResult && getCheckText(latestResult, t);

  const accessibilityLabel = joinLabelParts([
    card.name,
    card.isFavorite && t('common.favorite'),
    lines.subtitle,
    lines.hostText ?? `${lines.headline} ${lines.headlineCaption}`,
    note,
    renewalText,
    ...flags.map(flag => flag.label),
    latestResult && t(`check.outcome.${latestResult.outcome}`),
    Number.isFinite(latestResult?.durationMs) && checkText,
  ]);

  return { ...lines, note, flags, renewalText, checkText, accessibilityLabel };
}
