import { formatWhen } from '@haatbaat/domain/dates.js';
import { placeOf } from '@haatbaat/domain/friends/place.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { LARGE_TEXT_SCALE, space, TOUCH_TARGET } from '../constants/theme.js';
import { useSession } from '../hooks/useSession.js';
import { useT } from '../i18n/language.js';
import { Avatar } from './Avatar.jsx';
import { Pill } from './Badge.jsx';
import { Row, Stack } from './Layout.jsx';
import { MaxTextScale, Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

export function ExpertBadge({ style }) {
  const t = useT();
  return <Pill tone="info" icon="ribbon" label={t('common.expert')} style={style} />;
}

/** Who wrote something, and when. `member` is their card, or null once they have left. It opens their page. */
export function AuthorLine({ uid, member, time, compact, after }) {
  const t = useT();
  const navigation = useNavigation();
  const { now } = useSession();
  const name = member?.name ?? t('common.formerMember');
  const place = member && placeOf(t, member);
  const when = time && formatWhen(t, time, indianDay(now()));
  return (
    <Row gap="none" align="flex-start">
      <Touchable
        label={[name, member?.expert && t('common.expert'), place, when].filter(Boolean).join(', ')}
        disabled={!member}
        onPress={() => navigation.navigate('Member', { uid })}
        style={styles.author}
      >
        <Avatar name={member?.name} photoUrl={member?.photoUrl} size={compact ? 36 : 44} />
        <Stack grow gap="none">
          <MaxTextScale value={LARGE_TEXT_SCALE}>
            <Row wrap gap="none" style={styles.line}>
              <Text bold color={member ? 'text' : 'secondary'}>
                {name}
              </Text>
              {member?.expert && <ExpertBadge style={styles.badge} />}
            </Row>
            <Row wrap gap="none" align="baseline" style={styles.line}>
              {place ? (
                <Text variant="caption" color="secondary">
                  {place}
                </Text>
              ) : null}
              {when ? (
                <Text variant="small" color="secondary">
                  {when}
                </Text>
              ) : null}
            </Row>
          </MaxTextScale>
        </Stack>
      </Touchable>
      {after}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  line: { columnGap: space.sm },
  badge: { paddingVertical: 1 },
});
