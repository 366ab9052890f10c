import { useT } from '../../i18n/language.js';
import { useButtonAction, useSend } from '../hooks/useServer.js';
import { Action } from './Action.jsx';

/** A button that sends `input` to a route and needs no question first. It has the route's own label. */
export function SendAction({ route, input, onDone, ...button }) {
  const t = useT();
  const send = useSend();
  const action = useButtonAction(() => send(route, input).then(onDone));
  return <Action label={t(`console.actions.${route}`)} {...button} busy={action.busy} onPress={action.run} />;
}
