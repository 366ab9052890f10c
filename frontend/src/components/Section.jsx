import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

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

/** A card under a pictured heading. */
export function Section({ icon, title, children }) {
  return (
    <Card>
      <Heading icon={icon} text={title} />
      {children}
    </Card>
  );
}
