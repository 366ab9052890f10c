import { profileSchema } from '@haatbaat/domain/profile/schema.js';
import { Button, ErrorNotice, Loading, PlaceFields, Screen, TextField } from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useMember } from '../../hooks/useMember.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { saveProfile, saveProfilePhoto } from '../../services/profile/member.js';
import { CropGrid } from './CropGrid.jsx';
import { PhotoField } from './PhotoField.jsx';

const BLANK = { name: '', village: '', stateId: '', districtId: '', crops: [] };

function Form({ draft, submitLabel, onSaved }) {
  const t = useT();
  const session = useSession();
  const form = useForm({
    schema: profileSchema,
    initialValues: { ...BLANK, ...useMember().profile },
    draft,
    async onSubmit(profile, { photo }) {
      await saveProfile(session, { ...profile, language: t.language });
      if (photo !== undefined) await saveProfilePhoto(session, photo);
      onSaved?.();
    },
  });

  const footer = (
    <>
      <ErrorNotice error={form.problem} />
      <Button icon="checkmark" label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      {session.mediaStore && <PhotoField name={form.values.name} {...form.field('photo')} />}
      <TextField
        label={t('profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField
        label={t('common.village')}
        icon="home-outline"
        autoCapitalize="words"
        {...form.field('village')}
      />
      <PlaceFields form={form} />
      <CropGrid {...form.field('crops')} />
    </Screen>
  );
}

export function ProfileForm(props) {
  const draft = useDraft('profile');
  return draft.loaded ? <Form draft={draft} {...props} /> : <Loading />;
}
