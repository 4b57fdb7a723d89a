import { useTranslation } from 'react-i18next';
import ListRow from '../../Components/ListRow';
import ServiceAvatar from '../../Components/ServiceAvatar';
import { getBalanceUrl } from '../../Utils/baseUrl';
import { parseHttpUrl } from '../../Utils/url';

/** Names every host that the card would contact. */
function describeHosts(card, t) {
  const keyHost = getBalanceUrl(card)?.host;
  const checkHost = parseHttpUrl(card.checkConfig.endpointUrl).url?.host;
  const lines = [];
  if (keyHost) {
    lines.push(t('backup.preview.keyHost', { host: keyHost }));
  }
  if (checkHost && checkHost !== keyHost) {
    lines.push(t('backup.preview.checkHost', { host: checkHost }));
  }
  return lines.join('\n') || t('backup.preview.noHost');
}

function BackupCardRow({ card, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <ServiceAvatar iconKey={card.iconKey} colorHex={card.colorHex} />
      }
      title={card.name}
      subtitle={describeHosts(card, t)}
      {...rowProps}
    />
  );
}

export default BackupCardRow;
