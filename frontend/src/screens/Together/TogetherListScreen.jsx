import { formatMoment } from '@haatbaat/domain/dates.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { FREE_DELIVERY_FROM_PAISE } from '@haatbaat/domain/orders/limits.js';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconDisc,
  PagedList,
  PictureRow,
  Screen,
  Text,
} from '../../components/index.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { sharedList } from '../../services/together/sharedOrders.js';
import { PhasePill } from './PhasePill.jsx';
import { hostText } from './wording.js';

const STEP_ICONS = { send: 'chatbubbles-outline', add: 'basket-outline', collect: 'home-outline' };

function HowItWorks() {
  const t = useT();
  return (
    <Card gap="lg">
      <Text role="heading" variant="price">
        {t('together.pitch')}
      </Text>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <PictureRow key={step} picture={<IconDisc name={icon} size={52} />}>
          <Text color="body">
            {t(`together.how.${step}`, { amount: formatRupees(FREE_DELIVERY_FROM_PAISE) })}
          </Text>
        </PictureRow>
      ))}
    </Card>
  );
}

function SharedCard({ shared, onPress }) {
  const t = useT();
  const { uid, now } = useSession();
  const host = shared.members[shared.hostId];
  return (
    <Card onPress={onPress}>
      <PhasePill shared={shared} />
      <PictureRow
        picture={<Avatar name={host?.name} photoUrl={host?.photoUrl} />}
        after={<Icon name="chevron-forward" size={20} color="secondary" />}
      >
        <Text bold>{hostText(t, shared, uid)}</Text>
        <Text variant="caption" color="secondary">
          {formatMoment(t, shared.createdAt, now())}
        </Text>
      </PictureRow>
    </Card>
  );
}

export function TogetherListScreen({ navigation }) {
  const t = useT();
  const list = usePaged(sharedList);
  const start = (
    <Button
      icon="people-outline"
      label={t('together.start')}
      onPress={() => navigation.navigate('StartTogether')}
    />
  );
  return (
    <Screen scroll={false} footer={start}>
      <PagedList
        paged={list}
        empty={<HowItWorks />}
        renderItem={(shared) => (
          <SharedCard
            shared={{ ...shared, members: list.members }}
            onPress={() => navigation.navigate('Together', { sharedId: shared.id })}
          />
        )}
      />
    </Screen>
  );
}
