import { expect, it } from 'vitest';
import { readTypedForecast, readWeather } from './weather.js';

const today = '2027-01-02';
const supplied = { state: 'Maharashtra', district: 'Mumbai' };
const read = (...lines) => readWeather(new TextEncoder().encode(lines.join('\n')), { today, supplied });
const IMD = 'scrape_time,station,forecast_date,max_temp,min_temp,forecast';

it('keeps the latest revision of each day, and finds the year across New Year', () => {
  const { ready, problems } = read(
    IMD,
    '2026-12-30 20:10:00.5,Colaba,1-JAN,31,20,Haze',
    '2026-12-30 08:00:00.1,Colaba,1-JAN,29,18,Clear sky',
    '2027-01-01 00:10:00.1,Colaba,31-DEC,30,19,Clear sky',
  );
  expect(problems).toEqual([]);
  expect(ready).toMatchObject([
    { districtId: '482', date: '2027-01-01', minC: 20, maxC: 31, summary: 'Haze', rainMm: null },
    { date: '2026-12-31' },
  ]);
});

it('tells no rain from rain that was not reported, and takes the last row when none has a time', () => {
  const { ready } = read(
    'Date;Minimum (°C);Maximum (°C);Summary;Rain (mm)',
    '02/01/2027;1;2;Fog;9',
    '02/01/2027;−3.5;8 °C;Clear;0',
    '03/01/2027;0;9;Cloudy;',
    '04/01/2027;2;9;Showers;12.5 mm',
  );
  expect(ready.map(({ minC, rainMm }) => [minC, rainMm])).toEqual([
    [-3.5, 0],
    [0, null],
    [2, 12.5],
  ]);
});

it.each([
  [{ min: '35' }, 'above the maximum'],
  [{ max: '95' }, 'not a temperature'],
  [{ max: '' }, 'The maximum is missing'],
  [{ rain: '-1' }, 'not a day of rain'],
  [{ date: '02/01/2028' }, 'cannot be for 2028-01-02'],
  [{ date: '1-AUG', issued: '8/1/2026 03:30' }, 'made on 2026-01-08'],
  [{ issued: '05/01/2027' }, 'in the future'],
  [{ district: 'Colaba' }, 'is not known'],
])('holds back a day with %o', (changes, cause) => {
  const values = { ...supplied, date: '02/01/2027', min: '20', max: '30', summary: 'Clear', ...changes };
  const { ready, problems } = readTypedForecast(values, { today });
  expect(ready).toEqual([]);
  expect(problems).toMatchObject([{ line: 1, message: expect.stringContaining(cause) }]);
});

it('refuses to pour several stations into one district, or to read other units', () => {
  expect(() => read(IMD, ',Colaba,2-JAN,31,20,Haze', ',Pune,2-JAN,28,12,Clear')).toThrow('2 stations');
  expect(() => read('Date,Min (°F),Max (°F),Summary', '2-JAN,41,50,Fog')).toThrow('must be in °C');
});

it('asks about a forecast whose days would fall in coming months', () => {
  const forecast = (...dates) => read('Date,Min,Max,Summary', ...dates.map((date) => `${date},18,30,Haze`));
  expect(() => forecast('01/02/2027', '01/03/2027')).toThrow(
    'to mean 2 Jan 2027. With the day first it is 1 Feb',
  );
  expect(() => forecast('1/3', '1/4')).toThrow('its month first');
  expect(forecast('02/01/2027', '03/01/2027').ready).toMatchObject([
    { date: '2027-01-02' },
    { date: '2027-01-03' },
  ]);
});
