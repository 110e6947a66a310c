import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { MenuAction } from '@/contexts/OverlayContext';
import { spacing } from '@/lib/design/metrics';

interface ActionListProps {
  actions: readonly MenuAction[];
  onClose(): void;
}

export function ActionList({ actions, onClose }: ActionListProps) {
  return actions.map(({ key, label, detail, icon, isDestructive, isSelected, run }) => (
    <Touchable
      key={key}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={() => {
        onClose();
        run();
      }}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? 'destructiveText' : 'secondaryText'} />
      <View style={styles.text}>
        <AppText color={isDestructive ? 'destructiveText' : 'text'}>{label}</AppText>
        {detail ? (
          <AppText variant="secondary" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="focus" />}
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
