import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import Divider from '../../Components/Divider';
import Notice from '../../Components/Notice';
import Panel from '../../Components/Panel';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useCardActivity } from '../../Hooks/useCardActivity';
import { useConnectionChecks } from '../../Hooks/useConnectionChecks';
import { useIsOnline } from '../../Hooks/useIsOnline';
import { useResultText } from '../../Hooks/useResultText';
import ActionRow from './ActionRow';
import ResultList from './ResultList';

/** Announces each result that arrives while the screen is open. */
function useResultAnnouncement(latestResult, isChecking) {
  const getResultText = useResultText();
  const [initialResultId] = useState(latestResult?.id);
  const isNew = !isChecking && latestResult?.id !== initialResultId;
  const { outcome, duration } = isNew ? getResultText(latestResult) : {};
  useAnnouncement(duration ? `${outcome}, ${duration}` : outcome);
}

function ConnectionPanel({ service, onAddEndpoint }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { card, checkConfig, latestResult } = service;
  const { isChecking } = useCardActivity(card.id);
  const { results, hasReadFailed, loadResults, startCheck } =
    useConnectionChecks(card.id);
  const hasEndpoint = checkConfig.endpointUrl !== '';
  useResultAnnouncement(latestResult, isChecking);

  return (
    <Panel
      icon="network-check"
      title={t('cardDetail.connection.title')}
      accessory={
        hasEndpoint && (
          <Button
            variant="secondary"
            isCompact
            icon={isOnline ? 'play-arrow' : 'wifi-off'}
            label={t(
              isOnline ? 'cardDetail.connection.run' : 'common.noNetwork',
            )}
            isBusy={isChecking}
            isDisabled={!isOnline}
            onPress={startCheck}
          />
        )
      }
    >
      {hasEndpoint ? (
        <AppText variant="caption" color="textSecondary">
          {t('cardDetail.connection.note')}
        </AppText>
      ) : (
        <ActionRow
          message={t('cardDetail.connection.noEndpoint')}
          icon="add"
          label={t('cardDetail.connection.addEndpoint')}
          onPress={onAddEndpoint}
        />
      )}
      {results.length > 0 && <ResultList results={results} />}
      {hasEndpoint && results.length === 0 && !hasReadFailed && (
        <>
          <Divider />
          <AppText color="textSecondary" isCentered>
            {t('cardDetail.connection.empty')}
          </AppText>
        </>
      )}
      {hasReadFailed && (
        <Notice
          tone="warning"
          message={t('cardDetail.connection.readFailed')}
          actionIcon="refresh"
          onPress={loadResults}
        />
      )}
    </Panel>
  );
}

export default ConnectionPanel;
