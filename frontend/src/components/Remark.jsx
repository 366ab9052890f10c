import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

export function Remark({ icon, text, color = 'secondary' }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
