import { cropName } from '@haatbaat/domain/crops/index.js';
import { placeOf } from '@haatbaat/domain/friends/place.js';
import { stateName } from '@haatbaat/domain/places/index.js';
import { StyleSheet } from 'react-native';
import { ExpertBadge } from '../../components/AuthorLine.jsx';
import { Avatar, Card, CropPicture, Icon, PictureRow, Pill, Row, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

const STATUS_LOOKS = {
  accepted: { tone: 'good', icon: 'checkmark-circle' },
  received: { tone: 'info', icon: 'person-add' },
  sent: { tone: 'neutral', icon: 'time-outline' },
  blocked: { tone: 'danger', icon: 'ban' },
};

export function MemberCard({ member }) {
  const t = useT();
  const { name, photoUrl, expert, status, crops } = member;
  return (
    <Card>
      <PictureRow gap="xs" picture={<Avatar name={name} photoUrl={photoUrl} size={72} />}>
        <Text role="heading" variant="price">
          {name}
        </Text>
        <Row gap="xs" align="flex-start">
          <Icon name="location" size={18} color="green" />
          <Text variant="caption" color="body">
            {[placeOf(t, member), stateName(t, member.stateId)].join(', ')}
          </Text>
        </Row>
      </PictureRow>
      {expert || status ? (
        <Row wrap>
          {expert && <ExpertBadge />}
          {status && <Pill {...STATUS_LOOKS[status]} label={t(`friends.status.${status}`)} />}
        </Row>
      ) : null}
      {crops.length > 0 && (
        <Row wrap role="group" aria-label={t('friends.crops')}>
          {crops.map((crop) => (
            <Row key={crop} gap="xs" style={styles.crop}>
              <CropPicture crop={crop} size={28} />
              <Text bold variant="caption" color="body">
                {cropName(t, crop)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  crop: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
});
