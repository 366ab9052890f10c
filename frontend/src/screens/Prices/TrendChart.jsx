import { formatDate, formatDay } from '@haatbaat/domain/dates.js';
import { formatPrice, priceWithUnit } from '@haatbaat/domain/prices/words.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { IconButton, Row, Stack, Text } from '../../components/index.js';
import { colors, radius, space, type } from '../../constants/theme.js';
import { useBarScale } from '../../hooks/useBarScale.js';
import { useT } from '../../i18n/language.js';

const HEIGHT = 150;
// Half a label, so that the top and bottom lines meet the middle of theirs.
const INSET = type.small.lineHeight / 2;

const AxisLabel = (props) => (
  <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3} {...props} />
);

function Plot({ trend: { points, runs }, shown, onPick }) {
  const [width, setWidth] = useState(0);
  const x = (point) => INSET + point.across * (width - 2 * INSET);
  const y = (point) => HEIGHT - INSET - point.up * (HEIGHT - 2 * INSET);

  function pickNearest({ nativeEvent: { locationX } }) {
    const distance = (point) => Math.abs(x(point) - locationX);
    onPick(points.reduce((nearest, point) => (distance(point) < distance(nearest) ? point : nearest)));
  }
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={pickNearest}
      onResponderMove={pickNearest}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT} style={styles.drawing}>
        {[0, 0.5, 1].map((up) => (
          <Line key={up} x1={0} x2={width} y1={y({ up })} y2={y({ up })} stroke={colors.rule} />
        ))}
        <Line x1={x(shown)} x2={x(shown)} y1={0} y2={HEIGHT} stroke={colors.tint} strokeWidth={10} />
        {runs.map((run) => (
          <Polyline
            key={run[0].date}
            points={run.map((point) => `${x(point)},${y(point)}`).join(' ')}
            fill="none"
            stroke={colors.green}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        ))}
        {points.map((point) => (
          <Circle key={point.date} cx={x(point)} cy={y(point)} r={2.8} fill={colors.green} />
        ))}
        <Circle cx={x(shown)} cy={y(shown)} r={6} fill={colors.card} stroke={colors.green} strokeWidth={3} />
      </Svg>
    </View>
  );
}

/** A `trendOf` result. A finger on it, or the two arrows, shows any day's figure. */
export function TrendChart({ trend, view: { unit, today } }) {
  const t = useT();
  const { points, from, until, lowPaise, highPaise } = trend;
  const maxScale = useBarScale();
  const [picked, setPicked] = useState(null);
  const shown = points.find(({ date }) => date === picked?.date) ?? points.at(-1);
  const [earlier, later] = [-1, 1].map((step) => points[points.indexOf(shown) + step]);
  const levels = [...new Set([highPaise, lowPaise])];
  return (
    <>
      <Row gap="none" style={styles.readout}>
        <IconButton
          icon="chevron-back"
          color="green"
          label={t('prices.earlier')}
          disabled={!earlier}
          onPress={() => setPicked(earlier)}
        />
        <Stack grow accessible gap="none" role="status" aria-live="polite">
          <Text center variant="caption" color="body" maxFontSizeMultiplier={maxScale}>
            {formatDay(t, shown.date, today)}
          </Text>
          <Text center bold maxFontSizeMultiplier={maxScale}>
            {priceWithUnit(t, shown.paise, unit)}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-forward"
          color="green"
          label={t('prices.later')}
          disabled={!later}
          onPress={() => setPicked(later)}
        />
      </Row>
      <Row aria-hidden align="flex-start">
        <Stack align="flex-end" style={[styles.levels, levels.length === 1 && styles.flat]}>
          {levels.map((paise) => (
            <AxisLabel key={paise}>{formatPrice(paise, unit)}</AxisLabel>
          ))}
        </Stack>
        <Stack grow gap="none">
          <Plot trend={trend} shown={shown} onPick={setPicked} />
          <Row spread>
            {[from, until].map((day) => (
              <AxisLabel key={day}>{formatDate(t, day, today)}</AxisLabel>
            ))}
          </Row>
        </Stack>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { paddingVertical: space.xs, borderRadius: radius.control, backgroundColor: colors.wash },
  levels: { height: HEIGHT, justifyContent: 'space-between' },
  flat: { justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
});
