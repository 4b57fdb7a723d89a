import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before a changed form's screen is removed, and blocks removal while the
 * form is submitting. exitScreen(action) navigates once, without asking.
 */
export function useDiscardGuard(
  { isDirty, isSubmitting },
  requestConfirmation,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState(null);

  function confirmDiscard() {
    return requestConfirmation({
      ...t('common.discardDialog', { returnObjects: true }),
      icon: 'edit-off',
      isDestructive: true,
    });
  }

  usePreventRemove(
    (isDirty || isSubmitting) && !exitAction,
    async ({ data }) => {
      if (!isSubmitting && (await confirmDiscard())) {
        navigation.dispatch(data.action);
      }
    },
  );

  // Declared after usePreventRemove, so that its guard is disabled before this runs.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return {
    isExiting: exitAction !== null,
    exitScreen: action => setExitAction(current => current ?? action),
  };
}
