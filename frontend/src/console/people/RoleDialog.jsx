import { ROLES, roleSchema } from '@haatbaat/domain/console/people.js';
import { formatPhone } from '@haatbaat/domain/phone.js';
import { useT } from '../../i18n/language.js';
import { useSendForm } from '../hooks/useSendForm.js';
import { FormDialog, ManySelect, Select } from '../kit/index.js';
import { tagOptions, LANGUAGE_OPTIONS, wordedOptions } from '../kit/options.js';

export function RoleDialog({ person, onClose }) {
  const t = useT();
  const { id: uid, role, expertTags, expertLanguages = [] } = person;
  const form = useSendForm('setRole', {
    schema: roleSchema,
    initialValues: { uid, role, expertTags, expertLanguages },
    onDone: onClose,
  });
  return (
    <FormDialog title={person.name ?? formatPhone(person.phone)} width={620} form={form} onClose={onClose}>
      <Select
        autoFocus
        label={t('console.people.role')}
        hint={t(`console.people.roleHints.${form.values.role}`)}
        options={wordedOptions(t, 'console.people.roles', ROLES)}
        {...form.field('role')}
      />
      {form.values.role === 'expert' && (
        <>
          <ManySelect
            label={t('console.people.tags')}
            options={tagOptions(t)}
            {...form.field('expertTags')}
          />
          <ManySelect
            label={t('console.languages')}
            hint={t('console.people.languagesHint')}
            options={LANGUAGE_OPTIONS}
            {...form.field('expertLanguages')}
          />
        </>
      )}
    </FormDialog>
  );
}
