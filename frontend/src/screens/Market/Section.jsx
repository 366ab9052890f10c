import { Card, Icon, Row, Text } from '../../components/index.js';

export function Section({ icon, title, children }) {
  return (
    <Card>
      <Row>
        <Icon name={icon} size={20} color="green" />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
