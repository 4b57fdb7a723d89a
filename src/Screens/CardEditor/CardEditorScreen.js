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
  const { dialogProps, isBusy, handleSave, handleDelete } = useEditorActions(
    cardForm,
    fieldNavigation.scrollToFirstError,
  );
  const isScrollPending = useRef(route.params.focus === 'apiKey');

  function handleContentLayout() {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      fieldNavigation.scrollToField('credentials');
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
        <Button label={t('common.save')} isBusy={isBusy} onPress={handleSave} />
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
