import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Icon from '../../Components/Icon';
import { BalanceStatus } from '../../Constants/enums';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useBalanceText } from '../../Hooks/useBalanceText';

const MIN_WIDTH = 140;

function getMessage({ status, reason }, { amountText, caption }, t) {
  if (status !== BalanceStatus.OK) {
    return t([`editor.test.reason.${reason}`, `balance.reason.${reason}`]);
  }
  return amountText
    ? t('editor.test.worksWithAmount', { amountText, caption })
    : t('editor.test.works');
}

function ApiKeyTestResult({ reading, providerKind }) {
  const { t } = useTranslation();
  const balanceText = useBalanceText({
    card: { providerKind },
    credential: { hasKey: true },
    snapshot: reading,
  });
  const message = getMessage(reading, balanceText, t);
  useAnnouncement(message);

  const isOk = reading.status === BalanceStatus.OK;
  const color = isOk ? 'success' : 'error';
  const flexBasis = MIN_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={[styles.result, { flexBasis }]}>
      <Icon name={isOk ? 'check-circle' : 'error'} size={18} color={color} />
      <AppText variant="captionStrong" color={color}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 6,
  },
});

export default ApiKeyTestResult;
