import { placeOf } from '@haatbaat/domain/friends/place.js';
import { useT } from '../i18n/language.js';
import { Avatar } from './Avatar.jsx';
import { LinkRow } from './LinkRow.jsx';

/** A LinkRow, or a row of another kind, for a member's card: picture, name and place. */
export function PersonRow({ person, as: Kind = LinkRow, ...props }) {
  const t = useT();
  return (
    <Kind
      picture={<Avatar name={person.name} photoUrl={person.photoUrl} />}
      title={person.name}
      hint={placeOf(t, person)}
      {...props}
    />
  );
}
