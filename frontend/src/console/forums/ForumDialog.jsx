import { forumSchema, TOPICS } from '@haatbaat/domain/forums/groups.js';
import { useT } from '../../i18n/language.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { Fields, FormDialog, LanguageFields, Select } from '../kit/index.js';
import { cropOptions, wordedOptions } from '../kit/options.js';

export function ForumDialog({ forum, onClose }) {
  const t = useT();
  const form = useSendForm('saveForum', {
    schema: forumSchema,
    initialValues: { ...forum },
    toInput: (values) => ({ ...values, id: forum?.id }),
    onDone: onClose,
  });
  return (
    <FormDialog title={t(forum ? 'console.edit' : 'console.add')} width={820} form={form} onClose={onClose}>
      <LanguageFields form={form} fields={[{ name: 'name', label: t('console.fields.name') }]} />
      <Fields>
        <Select
          label={t('console.forums.topic')}
          options={wordedOptions(t, 'forums.topics', TOPICS)}
          {...form.field('topic')}
        />
        {form.values.topic === 'crop' && (
          <Select label={t('catalogue.crop')} options={cropOptions(t)} {...form.field('cropId')} />
        )}
      </Fields>
    </FormDialog>
  );
}
