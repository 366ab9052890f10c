import { Card, IconDisc, PictureRow, Screen, Text } from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { useT } from '../../i18n/language.js';

function Clauses({ page, icons }) {
  const t = useT();
  const clauses = Object.entries(icons).map(([name, icon]) => ({
    icon,
    title: t(`${page}.${name}.title`),
    body: t(`${page}.${name}.body`),
  }));
  return (
    <Screen>
      <ListenButton text={clauses.map(({ title, body }) => `${title}. ${body}`).join('\n')} />
      {clauses.map(({ icon, title, body }) => (
        <Card key={icon} gap="sm">
          <PictureRow picture={<IconDisc name={icon} size={40} />}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </PictureRow>
          <Text color="body">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export const PrivacyScreen = () => (
  <Clauses
    page="account.privacy"
    icons={{
      kept: 'folder-outline',
      seen: 'eye-outline',
      chats: 'lock-closed-outline',
      deleting: 'trash-outline',
    }}
  />
);

export const TermsScreen = () => (
  <Clauses
    page="account.terms"
    icons={{ buying: 'cart-outline', advice: 'leaf-outline', conduct: 'people-outline' }}
  />
);
