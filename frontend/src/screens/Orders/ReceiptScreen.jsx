import { receiptOf, receiptText } from '@haatbaat/domain/orders/receipt.js';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Button, Card, Row, SavedView, Screen, Stack, Text, UpdatedLabel } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { shareText } from '../../services/device/share';
import { oneOrder } from '../../services/orders/orders.js';
import { toastError } from '../../stores/feedback.js';

// Drawn, because iOS cannot dash one side of a border.
function Perforation() {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.inputBorder} strokeDasharray="4 5" />
    </Svg>
  );
}

function SlipRow({ label, detail, value, strong }) {
  return (
    <Stack gap="none">
      <Row wrap gap="none" align="baseline" style={styles.row}>
        <Text variant={strong ? 'heading' : 'caption'} color={strong ? 'text' : 'body'}>
          {label}
        </Text>
        {value && (
          <Text bold variant={strong ? 'price' : 'caption'} style={styles.value}>
            {value}
          </Text>
        )}
      </Row>
      {detail ? (
        <Text selectable variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

function Slip({ receipt: { title, about, sections } }) {
  return (
    <Card style={styles.slip}>
      <Stack gap="none">
        <Text center role="heading" variant="price">
          {title}
        </Text>
        <Text center variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
          {about.join('\n')}
        </Text>
      </Stack>
      {sections.map((rows, section) => (
        <Stack key={section}>
          <Perforation />
          <Stack gap="xs">
            {rows.map((row, index) => (
              <SlipRow key={index} {...row} />
            ))}
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

export function ReceiptScreen({ route }) {
  const t = useT();
  const saved = useSaved(oneOrder(route.params.orderId, t.language));
  const receipt = saved.data && receiptOf(t, saved.data);
  const share = () => shareText(receiptText(receipt)).catch(toastError);
  return (
    <Screen
      footer={receipt && <Button icon="share-social-outline" label={t('common.share')} onPress={share} />}
    >
      <UpdatedLabel onlyIfStale saved={saved} />
      <SavedView saved={saved}>{() => <Slip receipt={receipt} />}</SavedView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  slip: { borderRadius: radius.chip, paddingVertical: space.xl },
  row: { columnGap: space.md },
  value: { flexGrow: 1, textAlign: 'right' },
});
