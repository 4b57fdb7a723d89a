import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../../Components/Notice';
import Panel from '../../../Components/Panel';
import SegmentedControl from '../../../Components/SegmentedControl';
import StatTiles from '../../../Components/StatTiles';
import { useLatencyHistory } from '../../../Hooks/useLatencyHistory';
import { toWholePercent } from '../../../Utils/percent';
import ChartPlaceholder from './ChartPlaceholder';
import LatencyChart from './LatencyChart';

const RANGES_MS = { day: millisecondsInDay, week: millisecondsInWeek };

function formatStatistics(history, t) {
  const { medianMs = null, p95Ms = null, resultCount = 0 } = history ?? {};
  const formatDuration = durationMs =>
    durationMs === null ? '—' : t('check.duration', { durationMs });
  return {
    median: formatDuration(medianMs),
    p95: formatDuration(p95Ms),
    reachable:
      resultCount === 0 ? '—' : `${toWholePercent(history.reachableFraction)}%`,
  };
}

function LatencyPanel({ card }) {
  const { t } = useTranslation();
  const [range, setRange] = useState('day');
  const { history, hasReadFailed, retryRead } = useLatencyHistory(
    card.id,
    RANGES_MS[range],
  );
  const statistics = formatStatistics(history, t);
  const period = t(`latency.period.${range}`);

  function renderChart() {
    if (hasReadFailed) {
      return (
        <Notice
          tone="warning"
          message={t('latency.readFailed')}
          actionIcon="refresh"
          onPress={retryRead}
        />
      );
    }
    if (!history) {
      return <ChartPlaceholder isLoading message={t('latency.loading')} />;
    }
    if (history.resultCount === 0) {
      return <ChartPlaceholder message={t('latency.empty', { period })} />;
    }
    return (
      <LatencyChart
        history={history}
        colorHex={card.colorHex}
        summary={t('latency.summary', {
          ...statistics,
          period,
          resultCount: history.resultCount,
          failureCount: history.failureCount,
          context: history.medianMs === null ? 'noResponse' : undefined,
        })}
      />
    );
  }

  return (
    <Panel
      icon="show-chart"
      title={t('latency.title')}
      accessory={
        <SegmentedControl
          label={t('latency.rangeLabel')}
          options={Object.keys(RANGES_MS).map(value => ({
            value,
            label: t(`latency.range.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      }
    >
      {renderChart()}
      <StatTiles
        tiles={Object.entries(statistics).map(([name, value]) => ({
          label: t(`latency.statistic.${name}`),
          value,
        }))}
      />
    </Panel>
  );
}

export default LatencyPanel;
