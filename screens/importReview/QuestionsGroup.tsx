import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ChipGroup } from '@/components/ChipGroup';
import { FormGroup } from '@/components/form/FormGroup';
import { spacing } from '@/lib/design/metrics';

import type { OptionProps } from './optionProps';

/** Sits above the item preview, so that each answer shows its effect at once. */
export function QuestionsGroup({ result, options, onChangeOptions }: OptionProps) {
  const { answersByQuestionId } = options;
  return (
    <FormGroup>
      {result.questions.map(({ id, title, choices, answer, openMessage }) => (
        <View key={id} style={styles.question}>
          <AppText variant="bodyStrong">{title}</AppText>
          <ChipGroup
            label={title}
            options={choices}
            value={answersByQuestionId?.[id] ?? answer}
            onChange={(value) =>
              onChangeOptions({ answersByQuestionId: { ...answersByQuestionId, [id]: value } })
            }
          />
          {openMessage ? (
            <View style={styles.banner}>
              <Banner icon="help-circle-outline" message={openMessage} />
            </View>
          ) : null}
        </View>
      ))}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  banner: { marginBottom: spacing.sm },
});
