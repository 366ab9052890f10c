import { groupDigits } from '@haatbaat/domain/money.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GroupPicture } from '../../components/GroupPicture.jsx';
import { Button, Card, Row, Stack, Text, Touchable } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { setMembership } from '../../services/forums/groups.js';
import { Fact } from './Fact.jsx';

// With less room than this for the picture and the name, the button goes below them.
const NAME_WIDTH = 170;

/** A forum with its Join or Leave button. `onPress` opens it. */
export function GroupRow({ group, onPress, children }) {
  const t = useT();
  const session = useSession();
  const { fontScale } = useWindowDimensions();
  const { id, name, memberCount, questionCount, joined } = group;
  const action = t(joined ? 'forums.leave' : 'forums.join');
  const counts = [
    t('forums.members', { count: memberCount }),
    t('forums.questionCount', { count: questionCount }),
  ];
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Touchable
          label={[name, ...counts].join(', ')}
          disabled={!onPress}
          onPress={onPress}
          style={[styles.group, { flexBasis: NAME_WIDTH * fontScale }]}
        >
          <GroupPicture group={group} />
          <Stack grow gap="none">
            <Text bold>{name}</Text>
            <Row wrap gap="md">
              <Fact icon="people-outline" text={groupDigits(memberCount)} />
              <Fact icon="help-circle-outline" text={groupDigits(questionCount)} />
            </Row>
          </Stack>
        </Touchable>
        <Button
          compact
          kind={joined ? 'neutral' : 'secondary'}
          icon={joined ? 'exit-outline' : 'add'}
          label={action}
          spokenLabel={`${action}: ${name}`}
          onPress={() => setMembership(session, id, !joined)}
          style={styles.button}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  group: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  button: { alignSelf: 'center', gap: space.xs },
});
