import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AuthorLine, ExpertBadge } from '../../components/AuthorLine.jsx';
import { Button, Card, Pill, Row, Stack, Text } from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { ProductRow } from '../../components/ProductRow.jsx';
import { colors, radius, space, tones } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Votes } from './Votes.jsx';
import { MenuButton, WritingContent } from './Writing.jsx';

function SuggestedProduct({ product }) {
  const t = useT();
  const { navigate } = useNavigation();
  return (
    <Stack gap="xs" style={styles.product}>
      <Text variant="caption" color="secondary">
        {t(product ? 'forums.suggestedProduct' : 'forums.productGone')}
      </Text>
      {product && (
        <ProductRow compact card={product} onPress={() => navigate('Product', { productId: product.id })} />
      )}
    </Stack>
  );
}

/** `onAccept` is given only to the asker. The badge tells what the author was when they answered. */
export function AnswerCard({ answer, author, accepted, onAccept, onVote, onMenu }) {
  const t = useT();
  const { id, isExpert, body, queued } = answer;
  return (
    <Card role="article" style={[isExpert && styles.byExpert, accepted && styles.accepted]}>
      {accepted && <Pill tone="good" icon="checkmark-circle" label={t('forums.worked')} />}
      <AuthorLine
        compact
        uid={answer.authorId}
        member={author && { ...author, expert: isExpert }}
        time={answer.createdAt}
        after={<MenuButton writing={answer} onPress={() => onMenu('answer', answer)} />}
      />
      {isExpert && !author && <ExpertBadge />}
      <WritingContent writing={answer} />
      {answer.productId && <SuggestedProduct product={answer.product} />}
      {!queued && (
        <Row wrap spread>
          <Votes item={answer} onVote={(pressed) => onVote('answer', answer, pressed)} />
          {body ? <ListenButton text={body} language={answer.language} /> : null}
        </Row>
      )}
      {onAccept && (
        <Button
          compact
          kind={accepted ? 'neutral' : 'secondary'}
          icon={accepted ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
          label={t(accepted ? 'forums.unmarkWorked' : 'forums.markWorked')}
          onPress={() => onAccept(accepted ? null : id)}
          style={styles.accept}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  byExpert: { borderWidth: 1.5, borderColor: tones.info.ink },
  accepted: { borderWidth: 1.5, borderColor: colors.green },
  product: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.wash },
  accept: { alignSelf: 'stretch' },
});
