import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import { useAnnouncement } from '../../Hooks/useAnnouncement';

function FilePrompt({ error, isPicking, onPick }) {
  const { t } = useTranslation();
  const errorMessage = error && t(`backup.errors.${error.code}`, error);
  useAnnouncement(errorMessage);

  return (
    <EmptyState
      icon={error ? 'error-outline' : 'file-download'}
      tone={error ? 'error' : 'primary'}
      title={t(error ? 'backup.errorTitle' : 'backup.intro.title')}
      message={errorMessage ?? t('backup.intro.message')}
    >
      <Button
        label={t(error ? 'backup.chooseAnotherFile' : 'backup.chooseFile')}
        isBusy={isPicking}
        onPress={onPick}
      />
    </EmptyState>
  );
}

export default FilePrompt;
