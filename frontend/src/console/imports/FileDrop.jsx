import { checkImportSize } from '@haatbaat/domain/imports/limits.js';
import { useRef } from 'react';
import { IconDisc, Text } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../i18n/language.js';
import { Action } from '../kit/index.js';
import { FileProblem } from './FileProblem.jsx';

/** Hands `onFile` the `{ name, bytes }` of a file that is chosen or dropped. */
export function FileDrop({ kind, onFile }) {
  const t = useT();
  const picker = useRef();
  const reading = useAction(async ([file]) => {
    if (!file) return;
    checkImportSize(file.size);
    onFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  });
  const needed = Object.values(kind.columns).filter(({ required }) => required);

  function onDrop(event) {
    event.preventDefault();
    reading.run(event.dataTransfer.files);
  }
  return (
    <div style={zone} onDragOver={(event) => event.preventDefault()} onDrop={onDrop}>
      <IconDisc name="cloud-upload-outline" size={72} />
      <Text center variant="heading">
        {t('console.imports.drop')}
      </Text>
      <Text center variant="caption" color="secondary">
        {t('console.imports.formats')}
      </Text>
      <Action
        kind="primary"
        icon="folder-open-outline"
        label={t('console.imports.choose')}
        busy={reading.busy}
        onPress={() => picker.current.click()}
      />
      <input ref={picker} type="file" hidden onChange={(event) => reading.run(event.target.files)} />
      <Text center variant="small" color="secondary">
        {t('console.imports.needs', { columns: needed.map(({ names }) => names[0]).join(', ') })}
      </Text>
      {reading.error && <FileProblem problem={reading.error.problem ?? reading.error} />}
    </div>
  );
}

const zone = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.md,
  margin: space.xl,
  padding: space.xl,
  border: `2px dashed ${colors.rule}`,
  borderRadius: radius.control,
  backgroundColor: colors.page,
};
