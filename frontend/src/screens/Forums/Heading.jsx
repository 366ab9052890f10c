import { Icon, Row, Text } from '../../components/index.js';

export function Heading({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={20} color="green" />
      <Text role="heading" variant="heading">
        {text}
      </Text>
    </Row>
  );
}
