import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNameLineCount } from '@/lib/design/getNameLineCount';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HighlightedText } from '@/components/HighlightedText';
import { IconTile } from '@/components/IconTile';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import type { MenuAction } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import type { ListSummary } from '@/lib/listTypes/listTypeDefinition';

interface EntryCardProps extends Pick<List, 'id' | 'name' | 'icon' | 'tint'> {
  summary: ListSummary;
  /** Shown at the end when `summary` has no amount. */
  trailing?: ReactNode;
  actions: readonly MenuAction[];
  query?: string;
  isSelected?: boolean;
  onPress(): void;
}

/** The card of a list or a bundle. */
export function EntryCard({
  id,
  name,
  icon,
  tint,
  summary: { text, alertText, amountText },
  trailing,
  actions,
  query,
  isSelected,
  onPress,
}: EntryCardProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const surface = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.focus : colors.card,
  };
  return (
    <Card style={styles.card}>
      <SwipeableRow subjectId={id} title={name} actions={actions} borderRadius={radii.card}>
        {(actionProps) => (
          <Touchable
            {...actionProps}
            aria-label={[name, text, alertText, amountText].filter(Boolean).join(', ')}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onPress()}
            style={[styles.content, surface, isSelected && styles.selected]}
          >
            <IconTile icon={icon} tint={tint} />
            <View style={styles.texts}>
              <HighlightedText
                variant="cardTitle"
                text={name}
                query={query}
                numberOfLines={isLargeText ? 2 : getNameLineCount(name)}
              />
              <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
                {text}
                {alertText ? ' · ' : null}
                {alertText ? (
                  <AppText variant="secondaryStrong" color="link">
                    {alertText}
                  </AppText>
                ) : null}
              </AppText>
              {amountText && isLargeText ? <AppText variant="amount">{amountText}</AppText> : null}
            </View>
            {amountText && !isLargeText ? (
              <AppText variant="amount" style={styles.amount}>
                {amountText}
              </AppText>
            ) : null}
            {amountText ? null : trailing}
          </Touchable>
        )}
      </SwipeableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingEnd: 14,
    borderWidth: 2,
  },
  selected: { borderRadius: radii.card },
  texts: { flex: 1 },
  amount: { maxWidth: '42%', textAlign: 'right' },
});
