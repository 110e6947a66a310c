import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getDay, toDate } from '@/lib/dates/localDate';
import { radii } from '@/lib/design/metrics';
import type { RowLeading } from '@/lib/listTypes/rowDescription';
import type { LocalDate } from '@/lib/model/values';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';

export const GRAPHIC_SIZE = 40;
const PIN_SIZE = 28;

interface RowLeadingGraphicProps {
  leading: RowLeading;
  pinNumber?: number;
  isCompact: boolean;
}

export function RowLeadingGraphic({ leading, pinNumber, isCompact }: RowLeadingGraphicProps) {
  const { tints } = useTheme();
  switch (leading.kind) {
    case 'date':
      return <DateBlock date={leading.date} isCompact={isCompact} />;
    case 'icon':
      return <IconTile icon={leading.icon} tint={leading.tint} size={GRAPHIC_SIZE} />;
    case 'initials':
      return (
        <View style={[styles.avatar, { backgroundColor: tints[leading.tint].fill }]}>
          <AppText aria-hidden variant="bodyStrong" tint={leading.tint} allowFontScaling={false}>
            {leading.text}
          </AppText>
        </View>
      );
    case 'pin':
      return (
        <View style={styles.pin}>
          <View style={[styles.pinShape, { backgroundColor: tints.teal.text }]} />
          <AppText
            variant="captionStrong"
            color="labelOnFill"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {pinNumber}
          </AppText>
        </View>
      );
  }
}

function DateBlock({ date, isCompact }: { date?: LocalDate; isCompact: boolean }) {
  const day = date ? toDate(getDay(date)) : undefined;
  if (isCompact) {
    return (
      <AppText variant="secondaryStrong" color="secondaryText" style={styles.inlineDate}>
        {day && format(day, 'MMM d')}
      </AppText>
    );
  }
  return (
    <View style={styles.dateBlock}>
      {day ? (
        <>
          <AppText variant="caption" color="secondaryText">
            {format(day, 'MMM')}
          </AppText>
          <AppText variant="cardTitle">{day.getDate()}</AppText>
        </>
      ) : (
        <Icon name="calendar-blank-outline" size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: GRAPHIC_SIZE,
    height: GRAPHIC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
  },
  pinShape: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  dateBlock: { minWidth: 30, alignSelf: 'flex-start', alignItems: 'center' },
  inlineDate: { minWidth: 48 },
});
