import { formatRupees } from '@haatbaat/domain/money.js';
import { isShort } from '@haatbaat/domain/orders/lines.js';
import { linePaise } from '@haatbaat/domain/orders/totals.js';
import { lineDetail, shortageText } from '@haatbaat/domain/orders/wording.js';
import { useNavigation } from '@react-navigation/native';
import { PictureRow, Pill, Row, Stack, Text, Touchable } from '../../components/index.js';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { QuantityStepper } from '../../components/QuantityStepper.jsx';
import { useT } from '../../i18n/language.js';

function Product({ line, size, amount }) {
  const t = useT();
  return (
    <PictureRow picture={<ProductPicture uri={line.image} category={line.category} size={size} />}>
      <Text bold>{line.name}</Text>
      <Row spread wrap gap="none">
        <Text variant="caption" color="secondary">
          {lineDetail(t, line)}
        </Text>
        {amount && <Text bold>{amount}</Text>}
      </Row>
    </PictureRow>
  );
}

export function OrderLine({ line }) {
  return <Product line={line} size={48} amount={formatRupees(linePaise(line))} />;
}

/** A line that can still be changed, with whatever the member should know before ordering it. */
export function EditableLine({ line, onStep }) {
  const t = useT();
  const navigation = useNavigation();
  const { productId, name, qty, left, pricePaise, addedPaise = pricePaise } = line;
  return (
    <Stack gap="sm">
      <Touchable
        label={`${name}, ${lineDetail(t, line)}`}
        onPress={() => navigation.navigate('Product', { productId })}
      >
        <Product line={line} size={56} />
      </Touchable>
      {addedPaise !== pricePaise && (
        <Pill
          tone="warn"
          icon="pricetag-outline"
          label={t('orders.cart.was', { price: formatRupees(addedPaise) })}
        />
      )}
      {isShort(line) && <Pill tone="danger" icon="alert-circle" label={shortageText(t, left)} />}
      <Row spread wrap>
        {/* Of something sold out, a smaller quantity is no use. */}
        <QuantityStepper name={name} qty={qty} onStep={(by) => onStep(left === 0 && by < 0 ? -qty : by)} />
        <Text variant="price" color="green">
          {formatRupees(linePaise(line))}
        </Text>
      </Row>
    </Stack>
  );
}
