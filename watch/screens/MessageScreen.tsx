import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Puffin } from '@/components/mascot/Puffin';
import { Touchable } from '@/components/Touchable';
import { sceneDiscColors } from '@/lib/design/illustrationColors';
import { spacing } from '@/lib/design/metrics';

import { sharedStyles } from './layout';

const MASCOT_SIZE = 64;

interface MessageScreenProps {
  title: string;
  message?: string;
  action?: { label: string; run(): void };
}

/** An empty or error state. Its centred column fits both screen shapes. */
export function MessageScreen({ title, message, action }: MessageScreenProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Svg aria-hidden width={MASCOT_SIZE} height={MASCOT_SIZE} viewBox="-30 -16 260 260">
        <Circle cx={100} cy={114} r={130} fill={sceneDiscColors.light.purple} />
        <Puffin />
      </Svg>
      <AppText variant="heading" role="heading" style={sharedStyles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="captionStrong" color="secondaryText" style={sharedStyles.centeredText}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Touchable onPress={action.run} style={sharedStyles.button}>
          <AppText variant="bodyStrong" tint="red">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: '14%',
    paddingTop: spacing.md,
    paddingBottom: spacing.gutter,
  },
});
