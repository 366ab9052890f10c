import { groupDigits } from '@haatbaat/domain/money.js';
import { StyleSheet } from 'react-native';
import { GroupPicture } from '../../components/GroupPicture.jsx';
import { Button, Card, PictureRow, Remark, Row, Text, Touchable } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';
import { setMembership } from '../../services/forums/groups.js';

// With less room than this for the picture and the name, the button goes below them.
const roomFor = (name) => (/\S{12}/.test(name) ? 240 : 170);

/** A forum with its Join or Leave button. `onPress` opens it. */
export function GroupRow({ group, onPress, children }) {
  const t = useT();
  const session = useSession();
  const textScale = useTextScale();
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
          style={[styles.group, { flexBasis: roomFor(name) * textScale }]}
        >
          <PictureRow picture={<GroupPicture group={group} />}>
            <Text bold>{name}</Text>
            <Row wrap gap="md">
              <Remark icon="people-outline" text={groupDigits(memberCount)} />
              <Remark icon="help-circle-outline" text={groupDigits(questionCount)} />
            </Row>
          </PictureRow>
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
  group: { flexGrow: 1, flexShrink: 1 },
  button: { alignSelf: 'center', gap: space.xs },
});
