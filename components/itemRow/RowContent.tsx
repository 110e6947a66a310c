import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/contexts/LargeTextContext';
import { spacing } from '@/lib/design/metrics';
import type { TextVariant } from '@/lib/design/typography';
import { fontFamilies } from '@/lib/design/typography';
import type { ItemRowDescription } from '@/lib/listTypes/describeItemRow';

import { AppText } from '../AppText';
import { HighlightedText } from '../HighlightedText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';

interface RowContentProps {
  row: ItemRowDescription;
  titleVariant?: TextVariant;
  query?: string;
  /** An excerpt of a search match in a text that the row does not show. */
  hiddenMatch?: string;
}

/** The texts, pills and amount of a row. It has no controls, so it can be inside the row's button. */
export function RowContent({ row, titleVariant, query, hiddenMatch }: RowContentProps) {
  const secondaryProps = { query, variant: 'secondary', color: 'secondaryText' } as const;
  const isLargeText = useIsLargeText();
  const trailingStyle = isLargeText ? styles.stackedTrailing : styles.trailing;
  const trailing = (
    <>
      {row.badge && (
        <View style={trailingStyle}>
          <Pill text={row.badge.text} tint={row.badge.tint} icon={row.badge.icon} />
        </View>
      )}
      {row.amount && (
        <View style={trailingStyle}>
          <AppText
            variant={row.isDimmed ? 'secondary' : 'amount'}
            color={row.isDimmed ? 'secondaryText' : 'text'}
            tint={row.isDimmed ? undefined : row.amount.tint}
          >
            {row.amount.text}
          </AppText>
          {row.amount.detail ? (
            <AppText variant="caption" color="secondaryText">
              {row.amount.detail}
            </AppText>
          ) : null}
        </View>
      )}
    </>
  );
  return (
    <>
      <View style={styles.texts}>
        {row.overline ? (
          <HighlightedText
            text={row.overline}
            query={query}
            variant="captionStrong"
            color="link"
            numberOfLines={1}
          />
        ) : null}
        <HighlightedText
          text={row.title}
          variant={titleVariant}
          query={query}
          color={row.isDimmed ? 'secondaryText' : 'text'}
          numberOfLines={row.isCompact && !isLargeText ? 1 : 3}
          style={[
            row.hasStrongTitle && styles.strongTitle,
            row.isStruckThrough && styles.struckThrough,
          ]}
        />
        {row.detail ? (
          <HighlightedText
            {...secondaryProps}
            text={row.detail}
            numberOfLines={row.detailLineCount ?? (isLargeText ? 2 : 1)}
          />
        ) : null}
        {row.pairs?.map(({ label, text }, index) => (
          <View key={index} style={styles.pair}>
            <AppText
              variant="secondary"
              color="secondaryText"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </AppText>
            <HighlightedText
              text={text}
              query={query}
              variant="secondaryStrong"
              numberOfLines={2}
              style={styles.value}
            />
          </View>
        ))}
        {hiddenMatch ? (
          <View style={styles.match}>
            <Icon name="magnify" size={14} />
            <HighlightedText
              {...secondaryProps}
              text={hiddenMatch}
              numberOfLines={2}
              style={styles.value}
            />
          </View>
        ) : null}
        {isLargeText && trailing}
        {row.pills.length > 0 && (
          <View style={styles.pills}>
            {row.pills.map(({ text, tint, icon }, index) => (
              <Pill key={index} text={text} tint={tint} icon={icon} />
            ))}
          </View>
        )}
      </View>
      {!isLargeText && trailing}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 1 },
  strongTitle: { fontFamily: fontFamilies.semiBold },
  struckThrough: { textDecorationLine: 'line-through' },
  pair: { flexDirection: 'row', gap: spacing.md, marginTop: 2 },
  label: { width: '38%' },
  value: { flex: 1 },
  match: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 3 },
  stackedTrailing: { alignItems: 'flex-start' },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
});
