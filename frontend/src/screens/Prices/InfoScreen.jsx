import { districtName, findDistrict } from '@haatbaat/domain/places/index.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Header,
  Icon,
  IconButton,
  SavedView,
  Screen,
  SectionTabs,
  Text,
  Touchable,
} from '../../components/index.js';
import { space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { NewsList } from '../News/NewsList.jsx';
import { BulletinActions } from './BulletinActions.jsx';
import { DistrictSheet } from './DistrictSheet.jsx';
import { Forecast } from './Forecast.jsx';
import { PriceTable } from './PriceTable.jsx';
import { useDistrict } from './useDistrict.js';

const SECTION_ICONS = { prices: 'stats-chart', weather: 'partly-sunny', news: 'newspaper' };

export function InfoScreen({ navigation, route }) {
  const t = useT();
  const { section: asked, districtId, ...filter } = route.params ?? {};
  const section = asked in SECTION_ICONS ? asked : 'prices';
  const district = useDistrict(findDistrict(districtId)?.id);
  const [choosing, setChoosing] = useState(false);
  const chooseDistrict = () => setChoosing(true);
  const change = (params) => navigation.setParams(params);
  const place = districtName(t, district.districtId);
  const Section = section === 'weather' ? Forecast : PriceTable;

  const alerts = (
    <IconButton
      icon="alarm-outline"
      color="lime"
      label={t('prices.alerts.title')}
      onPress={() => navigation.navigate('PriceAlerts')}
    />
  );
  return (
    <>
      <Header title={t('prices.sections.news')} onBack={navigation.goBack} actions={alerts}>
        {section === 'news' ? null : (
          <Touchable
            label={`${t('common.district')}: ${place}`}
            onPress={chooseDistrict}
            style={styles.place}
          >
            <Icon name="location" size={20} color="lime" />
            <Text variant="heading" color="lime" maxFontSizeMultiplier={1.4}>
              {place}
            </Text>
            <Icon name="chevron-down" size={18} color="lime" />
          </Touchable>
        )}
      </Header>
      <SectionTabs
        options={Object.entries(SECTION_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`prices.sections.${value}`),
        }))}
        value={section}
        onChange={(picked) => change({ section: picked })}
      />
      {section === 'news' ? (
        <NewsList />
      ) : (
        <Screen scroll={false} footer={district.saved.data && <BulletinActions district={district} />}>
          <SavedView saved={district.saved}>
            {() => (
              <Section
                district={district}
                filter={filter}
                onChange={change}
                onChooseDistrict={chooseDistrict}
              />
            )}
          </SavedView>
        </Screen>
      )}
      {choosing && (
        <DistrictSheet
          value={district.districtId}
          onClose={() => setChoosing(false)}
          onChange={(picked) => change({ districtId: picked, commodity: undefined, market: undefined })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH_TARGET },
});
