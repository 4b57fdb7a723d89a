import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../Components/ListRow';

const BENEFIT_ICONS = {
  cards: 'style',
  latency: 'show-chart',
  retention: 'verified-user',
};

function BenefitList() {
  const { t } = useTranslation();
  return (
    <View>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <ListRow
          key={benefit}
          icon={icon}
          title={t(`paywall.benefits.${benefit}.title`)}
          subtitle={t(`paywall.benefits.${benefit}.detail`)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});

export default BenefitList;
