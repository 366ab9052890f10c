import { MAX_ACCOUNTS } from '@haatbaat/domain/family/rules.js';
import { useNavigation } from '@react-navigation/native';
import { Card, LinkRow, SwitchRow } from '../../components/index.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { findInHousehold, setPin } from '../../services/family/household.js';
import { useDevice } from '../../stores/device.js';

export function FamilyCard() {
  const t = useT();
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const { accounts } = usePhone();
  const hasPin = useDevice(() => Boolean(findInHousehold(uid)?.pinHash));
  return (
    <Card>
      <LinkRow
        icon="swap-horizontal"
        title={t('family.switch')}
        hint={t('family.switchHint', { max: MAX_ACCOUNTS })}
        onPress={accounts.leave}
      />
      <SwitchRow
        icon="lock-closed-outline"
        title={t('family.pinLock')}
        value={hasPin}
        onChange={(on) => (on ? navigate('SetPin') : setPin(uid, null))}
      />
    </Card>
  );
}
