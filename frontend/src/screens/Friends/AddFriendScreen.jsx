import { findFriendSchema } from '@haatbaat/domain/friends/schema.js';
import { useState } from 'react';
import { Button, ErrorNotice, Notice, Screen, TextField } from '../../components/index.js';
import { useForm } from '../../hooks/useForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { findByPhone } from '../../services/friends/members.js';
import { digitStyles } from '../SignIn/Lead.jsx';
import { InviteRow } from './InviteRow.jsx';

export function AddFriendScreen({ navigation }) {
  const t = useT();
  const session = useSession();
  const [unknownNumber, setUnknownNumber] = useState(null);
  const form = useForm({
    schema: findFriendSchema,
    initialValues: { phone: '' },
    async onSubmit({ phone }, typed) {
      const uid = await findByPhone(session, phone);
      if (uid) navigation.replace('Member', { uid });
      else setUnknownNumber(typed.phone);
    },
  });
  return (
    <Screen
      footer={<Button icon="search" label={t('friends.find')} busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        icon="call-outline"
        label={t('friends.number')}
        hint={t('friends.numberHint')}
        inputMode="tel"
        autoComplete="off"
        inputStyle={digitStyles.number}
        onSubmitEditing={form.submit}
        {...form.field('phone')}
      />
      <ErrorNotice error={form.error} />
      {unknownNumber === form.values.phone && <Notice text={t('friends.notFound')} />}
      <InviteRow />
    </Screen>
  );
}
