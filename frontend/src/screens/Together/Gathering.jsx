// A shared order that is still being filled, or waits for its host to place it.
import { formatMoment } from '@haatbaat/domain/dates.js';
import { MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { isShort } from '@haatbaat/domain/orders/lines.js';
import { totalsOf } from '@haatbaat/domain/orders/totals.js';
import { shortageText } from '@haatbaat/domain/orders/wording.js';
import { TIME_TO_PLACE } from '@haatbaat/domain/together/rules.js';
import { pooledLines } from '@haatbaat/domain/together/shares.js';
import {
  Button,
  Card,
  Divider,
  IconButton,
  LinkRow,
  Notice,
  Screen,
  UpdatedLabel,
} from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { OnlineButton } from '../Orders/OnlineButton.jsx';
import { AmountRow, FreeDelivery } from '../Orders/Totals.jsx';
import { HostLine } from './HostLine.jsx';
import { OwnLines } from './OwnLines.jsx';
import { PhasePill } from './PhasePill.jsx';
import { ShareCard } from './ShareCard.jsx';
import { useHostActions } from './useHostActions.js';
import { nameOf, namesOf } from './wording.js';

function Shortage({ shared, line: { name, qty, left, uids } }) {
  const t = useT();
  const wish = t('together.wanted', { name, qty, names: namesOf(t, shared, uids) });
  const limit =
    left < MAX_QTY ? shortageText(t, left) : t.error({ code: 'cart/too-many', values: { max: MAX_QTY } });
  return <Notice tone="danger" text={`${wish}\n${limit}`} />;
}

export function Gathering({ saved, shared, unsent }) {
  const t = useT();
  const { uid, now } = useSession();
  const host = useHostActions({ saved, shared });
  const lines = pooledLines(shared.shares);
  const totals = totalsOf(lines);

  const send = { icon: 'chatbubbles-outline', onPress: host.send };
  const hostFooter =
    shared.sent && lines.length > 0 ? (
      <OnlineButton
        icon="bag-check-outline"
        label={t('orders.checkout.place')}
        disabled={Boolean(unsent)}
        action={host.place}
      />
    ) : (
      <Button label={t('together.send')} {...send} />
    );
  const removeButton = (personId) => (
    <IconButton
      icon="person-remove-outline"
      color="danger"
      label={`${t('common.remove')}: ${nameOf(t, shared, personId)}`}
      onPress={() => host.remove.run(personId)}
    />
  );

  return (
    <Screen footer={shared.isHost && hostFooter} onRefresh={saved.refresh}>
      <UpdatedLabel onlyIfStale saved={saved} />
      <Card>
        <PhasePill shared={shared} />
        <HostLine shared={shared} />
        <Divider />
        <AmountRow strong label={t('together.total')} paise={totals.totalPaise} />
        <FreeDelivery subtotalPaise={totals.subtotalPaise} />
      </Card>
      {shared.phase === 'closed' && (
        <Notice
          tone="warn"
          icon="time"
          text={t('together.placeBy', { time: formatMoment(t, shared.closesAt + TIME_TO_PLACE, now()) })}
        />
      )}
      {lines.filter(isShort).map((line) => (
        <Shortage key={line.productId} shared={shared} line={line} />
      ))}
      <OwnLines shared={shared} unsent={unsent} />
      {shared.shares
        .filter((share) => share.uid !== uid)
        .map((share) => (
          <ShareCard
            key={share.uid}
            shared={shared}
            share={share}
            after={shared.isHost && removeButton(share.uid)}
          />
        ))}
      {shared.isHost && (
        <Card>
          {shared.sent && <LinkRow title={t('together.sendMore')} {...send} />}
          <LinkRow icon="time-outline" title={t('together.extend')} onPress={host.extend.run} />
          <LinkRow
            icon="close-circle-outline"
            tone="danger"
            title={t('orders.cancel.action')}
            onPress={host.cancel.run}
          />
        </Card>
      )}
    </Screen>
  );
}
