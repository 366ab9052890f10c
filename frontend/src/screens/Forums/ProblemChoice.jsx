import { PROBLEMS } from '@haatbaat/domain/forums/writing.js';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Field, Icon, Row, Text, Touchable } from '../../components/index.js';
import { memoField } from '../../components/memoField.jsx';
import { PROBLEM_PICTURES } from '../../constants/problemPictures.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

export const ProblemChoice = memoField(function ProblemChoice({ value, onChange }) {
  const t = useT();
  return (
    <Field label={t('forums.whatProblem')} icon="medkit-outline">
      <Row wrap gap="xs" align="stretch">
        {PROBLEMS.map((problem) => (
          <Touchable
            key={problem}
            role="radio"
            label={t(`forums.problems.${problem}`)}
            aria-checked={problem === value}
            onPress={() => onChange(problem === value ? null : problem)}
            style={[styles.tile, problem === value && styles.picked]}
          >
            <Svg width={44} height={44} viewBox="0 0 64 64">
              {PROBLEM_PICTURES[problem].map((shape, index) => (
                <Path key={index} strokeLinecap="round" {...shape} />
              ))}
            </Svg>
            <Text variant="caption">{t(`forums.problems.${problem}`)}</Text>
            {problem === value && (
              <Icon name="checkmark-circle" size={18} color="green" style={styles.tick} />
            )}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderColor: colors.rule,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  picked: { backgroundColor: colors.tint, borderColor: colors.green },
  tick: { position: 'absolute', top: 0, left: 0 },
});
