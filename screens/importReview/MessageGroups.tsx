import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { Icon } from '@/components/Icon';
import { PickerOverlay } from '@/components/overlays/PickerOverlay';
import { Pill } from '@/components/Pill';
import { VirtualList } from '@/components/VirtualList';
import { useOverlays } from '@/contexts/OverlayContext';
import { spacing } from '@/lib/design/metrics';
import type { RowError } from '@/lib/import/importTypes';

const SHOWN_ERROR_COUNT = 3;

function RowErrorView({ error: { row, message } }: { error: RowError }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.rowNumber}>
        <Pill tint="red" text={t('importReview.rowNumber', { row })} />
      </View>
      <AppText variant="secondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

export function RowErrorsGroup({ errors }: { errors: readonly RowError[] }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const title = t('importReview.errorsTitle');

  const showAllErrors = () =>
    showOverlay((close) => (
      <PickerOverlay title={title} onClose={close}>
        <VirtualList
          data={errors}
          renderItem={({ item }) => <RowErrorView error={item} />}
          contentContainerStyle={styles.fullList}
        />
      </PickerOverlay>
    ));

  return (
    <FormGroup title={title} footnote={t('importReview.errorsFootnote')}>
      {errors.slice(0, SHOWN_ERROR_COUNT).map((error) => (
        <RowErrorView key={error.row} error={error} />
      ))}
      {errors.length > SHOWN_ERROR_COUNT && (
        <ButtonRow
          variant="action"
          label={t('importReview.showAll', { count: errors.length })}
          onPress={showAllErrors}
        />
      )}
    </FormGroup>
  );
}

export function NoticesGroup({ notices }: { notices: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <FormGroup title={t('importReview.noticesTitle')}>
      {notices.map((notice) => (
        <View key={notice} style={styles.row}>
          <Icon name="information-outline" size={18} tint="blue" />
          <AppText variant="secondary" style={styles.text}>
            {notice}
          </AppText>
        </View>
      ))}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowNumber: { minWidth: 64, alignItems: 'flex-start' },
  text: { flex: 1 },
  fullList: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxl },
});
