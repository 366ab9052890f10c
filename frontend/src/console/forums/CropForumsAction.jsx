import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { SendAction } from '../kit/index.js';

export function CropForumsAction({ kind }) {
  const t = useT();
  const onDone = ({ created }) => toast(t('console.forums.created', { number: created }));
  return <SendAction kind={kind} icon="leaf-outline" route="createCropForums" onDone={onDone} />;
}
