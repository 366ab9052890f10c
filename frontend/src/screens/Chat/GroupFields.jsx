import { Avatar, Button, ErrorNotice, Row, TextField, Touchable } from '../../components/index.js';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useT } from '../../i18n/language.js';

/** A group's `name`, and its `photo`: newly picked, null for none, or undefined to keep `photoUrl`. */
export function GroupFields({ form, formName, photoUrl }) {
  const t = useT();
  const { photo } = form.values;
  const picker = usePhotoPicker({
    name: formName,
    size: 'thumbnail',
    onPicked: ([picked]) => form.set({ photo: picked }),
  });
  const pickedUri = useKeptUri(photo);
  const shown = photo === undefined ? photoUrl : pickedUri;
  return (
    <>
      <Row gap="md" align="flex-end">
        <Touchable label={t(shown ? 'profile.changePhoto' : 'common.addPhoto')} onPress={picker.pick}>
          <Avatar icon="camera" photoUrl={shown} size={72} />
        </Touchable>
        <TextField label={t('chat.groupName')} style={{ flex: 1 }} {...form.field('name')} />
      </Row>
      {shown ? (
        <Button
          compact
          kind="neutral"
          icon="trash-outline"
          label={t('profile.removePhoto')}
          onPress={() => form.set({ photo: null })}
        />
      ) : null}
      <ErrorNotice error={picker.error} />
    </>
  );
}
