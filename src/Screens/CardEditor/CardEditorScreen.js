import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import ConfirmDialog from '../../Components/ConfirmDialog';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { useCardForm } from '../../Hooks/useCardForm';
import { spacing } from '../../theme';
import EditorSections from './EditorSections';
import { useEditorActions } from './useEditorActions';
import {
  FieldNavigationContext,
  useFieldNavigation,
} from './useFieldNavigation';

function CardEditorScreen({ route }) {
  const { t } = useTranslation();
  const cardForm = useCardForm(route.params);
  const { form, context } = cardForm;
  const { scrollRef, contentRef, fieldNavigation } = useFieldNavigation();
  const { dialogProps, isSaving, isDeleting, handleSave, handleDelete } =
    useEditorActions(cardForm, fieldNavigation.scrollToFirstError);
  // The section to open at: 'plan', 'credentials' or 'check'.
  const pendingSection = useRef(route.params.focus);

  function handleContentLayout() {
    if (pendingSection.current) {
      fieldNavigation.scrollToField(pendingSection.current);
      pendingSection.current = null;
    }
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t(context.cardId ? 'editor.editTitle' : 'editor.newTitle')}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={handleSave}
        />
      }
    >
      <View
        ref={contentRef}
        onLayout={handleContentLayout}
        style={styles.content}
      >
        <FormProvider {...form}>
          <FieldNavigationContext value={fieldNavigation}>
            <EditorSections context={context} />
          </FieldNavigationContext>
        </FormProvider>
      </View>
      {context.cardId && (
        <Button
          isCompact
          variant="destructiveText"
          icon="delete-outline"
          label={t('editor.deleteCard')}
          isBusy={isDeleting}
          onPress={handleDelete}
          style={styles.deleteButton}
        />
      )}
      <ConfirmDialog {...dialogProps} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  deleteButton: { alignSelf: 'center' },
});

export default CardEditorScreen;
