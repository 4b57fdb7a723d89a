import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirmDialog } from '../../Hooks/useConfirmDialog';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { Route } from '../../Navigations/routes';

function createResetAction(routes) {
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** Save, Delete and leaving, with their dialogs. `cardForm` is from useCardForm. */
export function useEditorActions(cardForm, onInvalid) {
  const { form, context, savedName, saveValues, deleteSavedCard } = cardForm;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showError, dialogProps } = useConfirmDialog();
  const { isDirty, isSubmitting } = form.formState;
  // State changes too late to stop the second tap of a double tap.
  const isWriting = useRef(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const { isExiting, exitScreen } = useDiscardGuard(
    { isDirty, isSubmitting: isSubmitting || isDeleting },
    requestConfirmation,
  );

  function getDialogText(name) {
    return t(`editor.dialogs.${name}`, { returnObjects: true });
  }

  async function offerSubscription() {
    const isConfirmed = await requestConfirmation({
      ...getDialogText('cardLimit'),
      icon: 'workspace-premium',
    });
    if (isConfirmed) {
      navigation.navigate(Route.PAYWALL);
    }
  }

  function showSaveFailure(error) {
    if (error === 'card_limit') {
      offerSubscription();
    } else if (error === 'key_not_stored') {
      showError(getDialogText('keyNotStored'));
    } else {
      showError({
        ...getDialogText('saveFailed'),
        message: t([`editor.saveErrors.${error}`, 'common.saveFailed']),
      });
    }
  }

  async function saveValidValues(values) {
    const { cardId, error } = await saveValues(values);
    if (error) {
      isWriting.current = false;
      showSaveFailure(error);
    } else if (context.cardId) {
      exitScreen(StackActions.popTo(Route.CARD_DETAIL, { cardId }));
    } else {
      const [dashboardRoute] = navigation.getState().routes;
      const detailRoute = { name: Route.CARD_DETAIL, params: { cardId } };
      exitScreen(createResetAction([dashboardRoute, detailRoute]));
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
    const isConfirmed = await requestConfirmation({
      ...getDialogText('delete'),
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
      showError({
        ...getDialogText('deleteFailed'),
        message: t('common.saveFailed'),
      });
      return;
    }
    const otherRoutes = navigation
      .getState()
      .routes.filter(route => route.params?.cardId !== context.cardId);
    exitScreen(createResetAction(otherRoutes));
  }

  return {
    dialogProps,
    isSaving: isSubmitting || (isExiting && !isDeleting),
    isDeleting,
    handleSave,
    handleDelete,
  };
}
