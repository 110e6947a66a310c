import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormGroup } from '@/components/form/FormGroup';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PickerOverlay } from '@/components/overlays/PickerOverlay';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import { TINT_NAMES } from '@/lib/design/theme';
import { LIST_ICON_KEYS, LIST_ICONS } from '@/lib/lists/listIcons';
import type { List } from '@/lib/model/list';

type IconChoice = Pick<List, 'icon' | 'tint'>;

interface IconPickerProps {
  initialChoice: IconChoice;
  onChange(choice: IconChoice): void;
  onClose(): void;
}

export function IconPicker({ initialChoice, onChange, onClose }: IconPickerProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(initialChoice);

  function selectChoice(nextChoice: IconChoice) {
    setChoice(nextChoice);
    onChange(nextChoice);
  }

  return (
    <PickerOverlay
      title={t('listEditor.iconPicker.title')}
      onClose={onClose}
      headerButton={<Button isRound label={t('common.done')} onPress={onClose} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <FormGroup title={t('listEditor.iconPicker.color')}>
          <View role="radiogroup" style={styles.grid}>
            {TINT_NAMES.map((tint) => (
              <ChoiceTile
                key={tint}
                label={t(`listEditor.iconPicker.tints.${tint}`)}
                choice={{ ...choice, tint }}
                isTinted
                isSelected={tint === choice.tint}
                onSelect={selectChoice}
              />
            ))}
          </View>
        </FormGroup>
        <FormGroup title={t('listEditor.iconPicker.icon')}>
          <View role="radiogroup" style={styles.grid}>
            {LIST_ICON_KEYS.map((key) => (
              <ChoiceTile
                key={key}
                label={t(`listEditor.iconPicker.icons.${key}`)}
                choice={{ ...choice, icon: LIST_ICONS[key] }}
                isSelected={LIST_ICONS[key] === choice.icon}
                onSelect={selectChoice}
              />
            ))}
          </View>
        </FormGroup>
      </ScrollView>
    </PickerOverlay>
  );
}

interface ChoiceTileProps {
  label: string;
  choice: IconChoice;
  isTinted?: boolean;
  isSelected: boolean;
  onSelect(choice: IconChoice): void;
}

function ChoiceTile({ label, choice, isTinted, isSelected, onSelect }: ChoiceTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(choice)}
      style={styles.cell}
    >
      <View style={[styles.frame, { borderColor: isSelected ? colors.focus : 'transparent' }]}>
        {isTinted || isSelected ? <IconTile {...choice} size={38} /> : <Icon name={choice.icon} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: spacing.xs },
  frame: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
