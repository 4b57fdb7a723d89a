import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { FREE_CARD_LIMIT, RESULT_RETENTION_DAYS } from '../../Constants/limits';
import { spacing } from '../../theme';

const TEXT_VALUES = {
  cardLimit: FREE_CARD_LIMIT,
  retentionDays: RESULT_RETENTION_DAYS,
};

/** The document under textKey. sectionIcons maps its section keys, in order, to icons. */
function LegalDocument({ textKey, sectionIcons }) {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<ScreenHeader title={t(`${textKey}.title`)} />}>
      <AppText variant="heading" style={styles.summary}>
        {t(`${textKey}.summary`)}
      </AppText>
      {Object.entries(sectionIcons).map(([section, icon]) => (
        <Panel
          key={section}
          icon={icon}
          title={t(`${textKey}.sections.${section}.title`)}
          style={styles.section}
        >
          <AppText color="textSecondary">
            {t(`${textKey}.sections.${section}.body`, TEXT_VALUES)}
          </AppText>
        </Panel>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { margin: spacing.xs },
  section: { gap: spacing.sm },
});

export default LegalDocument;
