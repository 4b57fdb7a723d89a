import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../Components/Button';
import ListSection from '../../Components/ListSection';

// A 5 MB file can hold thousands of cards.
const PAGE_SIZE = 50;

function BackupCardList({ title, cards, renderCard }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    cards.length > 0 && (
      <ListSection title={title}>
        {cards.slice(0, visibleCount).map(renderCard)}
        {cards.length > visibleCount && (
          <Button
            variant="text"
            isCompact
            label={t('backup.preview.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListSection>
    )
  );
}

export default BackupCardList;
