import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../Components/ListRow';
import ListSection from '../../Components/ListSection';
import ServiceAvatar from '../../Components/ServiceAvatar';
import Toggle from '../../Components/Toggle';
import Touchable from '../../Components/Touchable';
import { useHiddenCards } from '../../Hooks/useHiddenCards';
import { Route } from '../../Navigations/routes';
import { spacing } from '../../theme';

// The row and the switch are siblings: screen readers skip a nested control.
function HiddenServiceRow({ card, onVisibilityChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: cardId, name, iconKey, colorHex, isVisible } = card;

  return (
    <View style={styles.row}>
      <ListRow
        leading={<ServiceAvatar iconKey={iconKey} colorHex={colorHex} />}
        title={name}
        subtitle={t(`settings.hidden.${isVisible ? 'shown' : 'show'}`)}
        label={t('settings.hidden.openLabel', { name })}
        trailing={null}
        onPress={() => navigation.navigate(Route.CARD_DETAIL, { cardId })}
        style={styles.link}
      />
      <Touchable
        role="switch"
        aria-checked={isVisible}
        label={t('settings.hidden.switchLabel', { name })}
        onPress={() => onVisibilityChange(!isVisible)}
        style={styles.switch}
      >
        <Toggle isOn={isVisible} />
      </Touchable>
    </View>
  );
}

function HiddenServicesSection({ onSaveResult }) {
  const { t } = useTranslation();
  const { cards, saveVisibility } = useHiddenCards();

  return (
    <ListSection title={t('settings.hidden.title')}>
      {cards.length === 0 && (
        <ListRow
          icon="visibility"
          title={t('settings.hidden.emptyTitle')}
          subtitle={t('settings.hidden.emptyDetail')}
        />
      )}
      {cards.map(card => (
        <HiddenServiceRow
          key={card.id}
          card={card}
          onVisibilityChange={isVisible =>
            saveVisibility(card.id, isVisible).then(onSaveResult)
          }
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1 },
  switch: { justifyContent: 'center', paddingLeft: spacing.md },
});

export default HiddenServicesSection;
