import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import ListRow from '../../Components/ListRow';
import ServiceAvatar from '../../Components/ServiceAvatar';
import { useFormatters } from '../../Hooks/useFormatters';
import { Route } from '../../Navigations/routes';
import { formatMonth } from '../../Utils/dateFormat';
import { joinCaptionParts, joinLabelParts } from '../../Utils/text';

function RenewalRow({ card, plan, date, days }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale, formatAmount, formatDate, formatDaysAhead } = useFormatters();
  const price = formatAmount(plan.monthlyPrice, plan.currency);
  const subtitle = joinCaptionParts([
    formatDaysAhead(days),
    !card.isVisible && t('renewals.hidden'),
  ]);

  return (
    <ListRow
      label={joinLabelParts([card.name, formatDate(date), subtitle, price])}
      leading={
        <>
          <View style={styles.date}>
            <AppText variant="caption" color="textSecondary">
              {formatMonth(date, locale)}
            </AppText>
            <AppText variant="title">{date.getDate()}</AppText>
          </View>
          <ServiceAvatar iconKey={card.iconKey} colorHex={card.colorHex} />
        </>
      }
      title={card.name}
      subtitle={subtitle}
      value={price}
      isValueStrong
      trailing={null}
      onPress={() =>
        navigation.navigate(Route.CARD_DETAIL, { cardId: card.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 32, alignItems: 'center' },
});

export default RenewalRow;
