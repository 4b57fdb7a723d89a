import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../Components/Badge';
import Panel from '../../Components/Panel';
import StatTiles from '../../Components/StatTiles';
import { useFormatters } from '../../Hooks/useFormatters';
import { useToday } from '../../Hooks/useToday';
import { spacing } from '../../theme';
import { findPreset } from '../../Utils/providerCatalog';
import {
  getDaysUntilRenewal,
  getNextRenewalDate,
  isRenewalDay,
} from '../../Utils/renewal';
import ActionRow from './ActionRow';

function PlanPanel({ plan, onAddPlan }) {
  const { t } = useTranslation();
  const { formatDate, formatDaysAhead, formatPrice } = useFormatters();
  const today = useToday();

  if (!plan) {
    return (
      <Panel icon="event" title={t('cardDetail.plan.title')}>
        <ActionRow
          message={t('cardDetail.plan.empty')}
          icon="add"
          label={t('cardDetail.plan.add')}
          onPress={onAddPlan}
        />
      </Panel>
    );
  }

  const { presetId, renewalDay } = plan;
  const tiles = [
    {
      label: findPreset(presetId)?.name ?? t('cardDetail.plan.price'),
      value: formatPrice(plan),
    },
    {
      label: t('cardDetail.plan.nextRenewal'),
      value: formatDate(getNextRenewalDate(renewalDay, today)),
    },
  ];

  return (
    <Panel
      icon="event"
      title={t('cardDetail.plan.title')}
      accessory={
        <View style={styles.badges}>
          {isRenewalDay(renewalDay, today) && (
            <Badge tone="success" label={t('cardDetail.plan.renewedToday')} />
          )}
          <Badge
            label={formatDaysAhead(getDaysUntilRenewal(renewalDay, today))}
          />
        </View>
      }
    >
      <StatTiles tiles={tiles} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.xs,
  },
});

export default PlanPanel;
