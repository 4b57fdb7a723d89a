import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenHeader from '../../Components/ScreenHeader';
import ScreenLayout from '../../Components/ScreenLayout';
import { useBackupPicker } from '../../Hooks/useBackupPicker';
import FilePrompt from './FilePrompt';
import ImportPreview from './ImportPreview';
import ImportResult from './ImportResult';

function ImportBackupScreen() {
  const { t } = useTranslation();
  const { backup, error, isPicking, pickFile } = useBackupPicker();
  const [importedCards, setImportedCards] = useState(null);
  const header = <ScreenHeader title={t('backup.title')} />;

  if (backup && !importedCards) {
    return (
      <ImportPreview
        header={header}
        backup={backup}
        onImported={setImportedCards}
      />
    );
  }
  return (
    <ScreenLayout header={header}>
      {importedCards ? (
        <ImportResult cards={importedCards} />
      ) : (
        <FilePrompt error={error} isPicking={isPicking} onPick={pickFile} />
      )}
    </ScreenLayout>
  );
}

export default ImportBackupScreen;
