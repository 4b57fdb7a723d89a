import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import Footnote from '../../Components/Footnote';
import Icon from '../../Components/Icon';
import ListSection from '../../Components/ListSection';
import Notice from '../../Components/Notice';
import SaveFailedNotice from '../../Components/SaveFailedNotice';
import ScreenLayout from '../../Components/ScreenLayout';
import ToggleRow from '../../Components/ToggleRow';
import { useBackupImport } from '../../Hooks/useBackupImport';
import BackupCardList from './BackupCardList';
import BackupCardRow from './BackupCardRow';
import CardLimitPanel from './CardLimitPanel';

function getImportLabel(selectedCount, includesSettings, t) {
  if (selectedCount > 0) {
    return t('backup.preview.importCards', { count: selectedCount });
  }
  return includesSettings
    ? t('backup.preview.importSettings')
    : t('backup.preview.importNothing');
}

function NewCardRow({ card, isSelected, isSelectionFull, onToggle }) {
  const isDisabled = isSelectionFull && !isSelected;
  const uncheckedIcon = isDisabled ? 'lock-outline' : 'check-box-outline-blank';
  return (
    <BackupCardRow
      card={card}
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      trailing={
        <Icon
          name={isSelected ? 'check-box' : uncheckedIcon}
          color={isSelected ? 'primary' : 'control'}
        />
      }
      onPress={() => onToggle(card.id)}
    />
  );
}

function ImportPreview({ header, backup, onImported }) {
  const { t } = useTranslation();
  const {
    newCards,
    existingCards,
    remainingCardCount,
    selectedIds,
    toggleCard,
    includesSettings,
    setIncludesSettings,
    importStatus,
    startImport,
  } = useBackupImport(backup, onImported);
  const selectedCount = selectedIds.size;

  const footer = (
    <>
      {importStatus === 'failed' && <SaveFailedNotice />}
      <Button
        label={getImportLabel(selectedCount, includesSettings, t)}
        isDisabled={selectedCount === 0 && !includesSettings}
        isBusy={importStatus === 'importing'}
        onPress={startImport}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {newCards.length === 0 && (
        <Notice tone="primary" message={t('backup.preview.noNewCards')} />
      )}
      {newCards.length > remainingCardCount && (
        <CardLimitPanel remainingCardCount={remainingCardCount} />
      )}
      <ListSection>
        <ToggleRow
          icon="tune"
          title={t('backup.preview.settingsTitle')}
          subtitle={t('backup.preview.settingsSubtitle')}
          isOn={includesSettings}
          onChange={setIncludesSettings}
        />
      </ListSection>
      <BackupCardList
        title={t('backup.preview.newCards', {
          selectedCount,
          cardCount: newCards.length,
        })}
        cards={newCards}
        renderCard={card => (
          <NewCardRow
            key={card.id}
            card={card}
            isSelected={selectedIds.has(card.id)}
            isSelectionFull={selectedCount >= remainingCardCount}
            onToggle={toggleCard}
          />
        )}
      />
      {newCards.length > 0 && (
        <Footnote>{t('backup.preview.keyHint')}</Footnote>
      )}
      <BackupCardList
        title={t('backup.preview.existingCards', {
          cardCount: existingCards.length,
        })}
        cards={existingCards}
        renderCard={card => <BackupCardRow key={card.id} card={card} />}
      />
    </ScreenLayout>
  );
}

export default ImportPreview;
