import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmDialog } from '../../Hooks/useConfirmDialog';
import { Route } from '../../Navigations/routes';

function createResetAction(routes) {
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** Save, Delete and leaving, with their dialogs. `cardForm` is from useCardForm. */
export function useEditorActions(cardForm, onInvalid) {
  const { form, context, savedName, saveValues, deleteSavedCard } = cardForm;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, dialogProps } = useConfirmDialog();
  const { isDirty, isSubmitting } = form.formState;
  // State changes too late to stop the second tap of a double tap.
  const isWriting = useRef(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [exitAction, setExitAction] = useState(null);

  function showDialog(name, options) {
    return requestConfirmation({
      ...t(`editor.dialogs.${name}`, { returnObjects: true }),
      ...options,
    });
  }

  usePreventRemove(
    (isDirty || isSubmitting || isDeleting) && !exitAction,
    async ({ data }) => {
      const options = { icon: 'edit-off', isDestructive: true };
      if (!isWriting.current && (await showDialog('discard', options))) {
        navigation.dispatch(data.action);
      }
    },
  );

  // Declared after usePreventRemove, so that its guard is lifted before this runs.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  function showErrorDialog(name, options) {
    showDialog(name, {
      icon: 'error-outline',
      isDestructive: true,
      ...options,
    });
  }

  async function showSaveFailure(error) {
    if (error === 'key_not_stored') {
      showErrorDialog('keyNotStored');
    } else if (error !== 'card_limit') {
      showErrorDialog('saveFailed', {
        message: t([`editor.saveErrors.${error}`, 'common.saveFailed']),
      });
    } else if (await showDialog('cardLimit', { icon: 'workspace-premium' })) {
      navigation.navigate(Route.PAYWALL);
    }
  }

  async function saveValidValues(values) {
    const { cardId, error } = await saveValues(values);
    if (error) {
      isWriting.current = false;
      showSaveFailure(error);
    } else if (context.cardId) {
      setExitAction(StackActions.popTo(Route.CARD_DETAIL, { cardId }));
    } else {
      const [dashboardRoute] = navigation.getState().routes;
      const detailRoute = { name: Route.CARD_DETAIL, params: { cardId } };
      setExitAction(createResetAction([dashboardRoute, detailRoute]));
    }
  }

  function handleInvalid(errors) {
    isWriting.current = false;
    onInvalid(errors);
  }

  function handleSave() {
    if (isWriting.current) {
      return;
    }
    isWriting.current = true;
    Keyboard.dismiss();
    form.handleSubmit(saveValidValues, handleInvalid)();
  }

  async function handleDelete() {
    const isConfirmed = await showDialog('delete', {
      icon: 'delete-outline',
      isDestructive: true,
      title: t('editor.deleteTitle', { name: savedName }),
    });
    if (!isConfirmed || isWriting.current) {
      return;
    }
    isWriting.current = true;
    setIsDeleting(true);
    const { error } = await deleteSavedCard();
    if (error) {
      isWriting.current = false;
      setIsDeleting(false);
      showErrorDialog('deleteFailed', { message: t('common.saveFailed') });
      return;
    }
    const otherRoutes = navigation
      .getState()
      .routes.filter(route => route.params?.cardId !== context.cardId);
    setExitAction(createResetAction(otherRoutes));
  }

  return {
    dialogProps,
    isSaving: isSubmitting || (exitAction !== null && !isDeleting),
    isDeleting,
    handleSave,
    handleDelete,
  };
}
