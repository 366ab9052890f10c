import { Avatar, Button, ErrorNotice, IconButton, Row } from '../../components/index.js';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useT } from '../../i18n/language.js';
import { useOwnPhoto } from './useOwnPhoto.js';

/** `value` is a newly picked photo, null for none, or undefined to leave the photo as it is. */
export function PhotoField({ name, value, onChange }) {
  const t = useT();
  const picker = usePhotoPicker({
    name: 'profile',
    size: 'thumbnail',
    onPicked: ([photo]) => onChange(photo),
  });
  const [current, picked] = [useOwnPhoto(), useKeptUri(value)];
  const shown = value === undefined ? current : picked;
  return (
    <>
      <Row gap="md">
        <Avatar name={name} photoUrl={shown} size={64} />
        <Button
          compact
          kind="secondary"
          icon="camera-outline"
          label={t(shown ? 'profile.changePhoto' : 'common.addPhoto')}
          busy={picker.busy}
          onPress={picker.pick}
          style={{ alignSelf: 'center' }}
        />
        {shown ? (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('profile.removePhoto')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
      <ErrorNotice error={picker.error} />
    </>
  );
}
