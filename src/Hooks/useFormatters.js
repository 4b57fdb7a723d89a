import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isPast } from 'date-fns/isPast';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMonthDay, formatTime } from '../Utils/dateFormat';
import { formatMoney } from '../Utils/money';
import { useToday } from './useToday';

const DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formatters bound to the app's language and the current day. */
export function useFormatters() {
  const { t } = useTranslation();
  const today = useToday();

  return useMemo(() => {
    const locale = t('common.locale');
    const formatAmount = (amount, currency) =>
      formatMoney(amount, currency, locale);
    const formatDate = value => formatMonthDay(new Date(value), locale);

    /** "09:41", "yesterday 21:04" or "Jan 3, 21:04" */
    function formatDateTime(value) {
      const date = new Date(value);
      const dayKey = DAY_KEYS[differenceInCalendarDays(date, today)];
      return t(`common.dateTime.${dayKey ?? 'other'}`, {
        date: formatDate(date),
        time: formatTime(date, locale),
      });
    }

    return {
      locale,
      formatAmount,
      formatDate,
      formatDateTime,
      /** "$10.00 / month" */
      formatPrice: plan =>
        `${formatAmount(plan.monthlyPrice, plan.currency)} ${t(
          'common.perMonth',
        )}`,
      /** "Tomorrow" or "In 8 days" */
      formatDaysAhead: days =>
        days === 1 ? t('common.tomorrow') : t('common.inDays', { days }),
      /** "resets 09:41", or "reset was due 09:41" after `resetsAt` */
      formatResetTime: resetsAt =>
        t(isPast(resetsAt) ? 'balance.resetOverdue' : 'balance.resets', {
          dateTime: formatDateTime(resetsAt),
        }),
    };
  }, [t, today]);
}
