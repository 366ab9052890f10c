import { Icon, Row, Text } from '../../components/index.js';

export function Fact({ icon, text, color = 'secondary' }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
