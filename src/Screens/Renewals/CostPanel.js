import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import StatTiles from '../../Components/StatTiles';
import { useFormatters } from '../../Hooks/useFormatters';
import ShareBar from './ShareBar';

const MONTHS_PER_YEAR = 12;

function CostPanel({ group, hasTitle, outdatedRatesDate }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { currency, total, isConverted, shares } = group;
  const formatCost = amount =>
    `${isConverted ? '≈ ' : ''}${formatAmount(amount, currency)}`;

  return (
    <Panel icon="payments" title={hasTitle && currency}>
      <StatTiles
        tiles={[
          { label: t('renewals.perMonth'), value: formatCost(total) },
          {
            label: t('renewals.perYear'),
            value: formatCost(total * MONTHS_PER_YEAR),
          },
        ]}
      />
      {shares.length > 1 && <ShareBar shares={shares} />}
      {isConverted && outdatedRatesDate && (
        <AppText variant="caption" color="textSecondary">
          {t('renewals.ratesFrom', { date: formatDate(outdatedRatesDate) })}
        </AppText>
      )}
    </Panel>
  );
}

export default CostPanel;
