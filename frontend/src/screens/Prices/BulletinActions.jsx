import { sharedBulletin, spokenBulletin } from '@haatbaat/domain/prices/bulletin.js';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { useT } from '../../i18n/language.js';
import { shareText } from '../../services/device/share';
import { toastError } from '../../stores/feedback.js';

export function BulletinActions({ district }) {
  const t = useT();
  const share = () => shareText(sharedBulletin(t, district, district.view)).catch(toastError);
  return (
    <Row wrap>
      <ListenButton kind="primary" text={spokenBulletin(t, district, district.view)} style={styles.action} />
      {district.quotes.length > 0 && (
        <Button
          compact
          kind="secondary"
          icon="share-social"
          label={t('common.share')}
          onPress={share}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
