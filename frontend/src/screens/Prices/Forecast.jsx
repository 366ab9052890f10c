import { formatDay, formatWeekday } from '@haatbaat/domain/dates.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { skyOf } from '@haatbaat/domain/weather/forecast.js';
import { formatDegrees, rainInWords, skyInWords, sprayWarning } from '@haatbaat/domain/weather/words.js';
import { Fragment } from 'react';
import {
  Card,
  Divider,
  EmptyState,
  IconDisc,
  Notice,
  PictureRow,
  Row,
  Screen,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { skyLook } from '../../constants/skies.js';
import { useT } from '../../i18n/language.js';
import { WeatherCard } from './WeatherCard.jsx';

function LaterDay({ day, today }) {
  const t = useT();
  const { icon, tone } = skyLook(skyOf(day));
  return (
    <PictureRow accessible picture={<IconDisc name={icon} tone={tone} size={48} />}>
      <Row wrap spread align="baseline">
        <Text bold>{`${formatWeekday(t, day.date)}, ${formatDay(t, day.date, today)}`}</Text>
        <Text variant="heading">
          {formatDegrees(day.maxC)}
          <Text color="secondary">{` / ${formatDegrees(day.minC)}`}</Text>
        </Text>
      </Row>
      <Text variant="caption" color={day.rainMm > 0 ? 'info' : 'secondary'}>
        {[skyInWords(t, day), rainInWords(t, day)].filter(Boolean).join(' · ')}
      </Text>
    </PictureRow>
  );
}

export function Forecast({ district: { districtId, saved, days, wetDay, view }, onChooseDistrict }) {
  const t = useT();
  const [first, ...later] = days;
  return (
    <Screen onRefresh={saved.refresh}>
      <UpdatedLabel saved={saved} />
      {first ? (
        <WeatherCard day={first} today={view.today} />
      ) : (
        <EmptyState
          icon="partly-sunny-outline"
          title={t('prices.noForecast')}
          hint={t('prices.noForecastHint', { district: districtName(t, districtId) })}
          action={{
            kind: 'secondary',
            icon: 'location-outline',
            label: t('prices.otherDistrict'),
            onPress: onChooseDistrict,
          }}
        />
      )}
      {wetDay && <Notice tone="warn" text={sprayWarning(t, wetDay, view.today)} />}
      {later.length > 0 && (
        <Card>
          {later.map((day, index) => (
            <Fragment key={day.date}>
              {index > 0 && <Divider />}
              <LaterDay day={day} today={view.today} />
            </Fragment>
          ))}
        </Card>
      )}
    </Screen>
  );
}
