import { useTranslation } from 'react-i18next';
import { capitalize, joinCaptionParts } from '../Utils/text';
import { useFormatters } from './useFormatters';

/** Returns getResultText(result), which gives { outcome, duration, details }. */
export function useResultText() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return function getResultText(result) {
    const { startedAt, durationMs, httpStatus, host } = result;
    const outcome = t(`check.outcome.${result.outcome}`);
    return {
      outcome:
        httpStatus === null ? outcome : `${outcome} · HTTP ${httpStatus}`,
      duration:
        durationMs === null ? null : t('check.duration', { durationMs }),
      details: joinCaptionParts([capitalize(formatDateTime(startedAt)), host]),
    };
  };
}
