import { districtName } from '@haatbaat/domain/places/index.js';
import { Notice } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useLookup } from '../hooks/useServer.js';
import { Action, Fact, Fields, Loaded, Page, Panel, Section } from '../kit/index.js';
import { DeliveryDialog } from './DeliveryDialog.jsx';
import { DETAIL_FIELDS, DetailsDialog } from './DetailsDialog.jsx';

function Part({ name, isSet, grow, onEdit, children }) {
  const t = useT();
  const title = t(`console.shop.${name}.title`);
  const edit = (
    <Action
      icon="create-outline"
      label={t('console.edit')}
      spokenLabel={`${t('console.edit')}: ${title}`}
      onPress={onEdit}
    />
  );
  return (
    <Panel padded grow={grow}>
      <Section title={title} hint={t(`console.shop.${name}.hint`)} action={edit}>
        {isSet ? children : <Notice tone="warn" text={t('console.shop.notSet')} />}
      </Section>
    </Panel>
  );
}

function Settings({ shop }) {
  const t = useT();
  const [dialog, open] = useDialog();
  const { days, onlyListed, districts } = shop.delivery;
  const inDays = (count) => t('console.shop.inDays', { count });
  return (
    <>
      <Fields align="stretch">
        {Object.entries(DETAIL_FIELDS).map(([part, fields]) => (
          <Part
            grow
            key={part}
            name={part}
            isSet={shop[part]}
            onEdit={() => open(DetailsDialog, { shop, part })}
          >
            {fields.map((field) => (
              <Fact key={field} label={t(`console.fields.${field}`)} value={shop[part]?.[field]} />
            ))}
          </Part>
        ))}
      </Fields>
      <Part name="delivery" isSet={days !== null} onEdit={() => open(DeliveryDialog, { shop })}>
        <Fact label={t('console.shop.cashOrders')} value={shop.maxOpenCashOrders} />
        {districts.map((district) => (
          <Fact
            key={district.districtId}
            label={districtName(t, district.districtId)}
            value={inDays(district.days)}
          />
        ))}
        <Fact
          label={t(districts.length > 0 ? 'console.shop.elsewhere' : 'console.allDistricts')}
          value={onlyListed ? t('console.shop.notServed') : inDays(days)}
        />
      </Part>
      {dialog}
    </>
  );
}

export function ShopPage() {
  return (
    <Page scroll name="shop">
      <Loaded query={useLookup('shop')}>{(shop) => <Settings shop={shop} />}</Loaded>
    </Page>
  );
}
