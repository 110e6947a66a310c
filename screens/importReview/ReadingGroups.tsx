import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useOverlays } from '@/contexts/OverlayContext';
import type { IconName } from '@/lib/design/iconName';
import { TEXT_ENCODINGS } from '@/lib/import/decodeText';
import type { ImportChoice } from '@/lib/import/importTypes';

import type { OptionProps } from './optionProps';

interface ChoiceRowProps<Value extends string> {
  label: string;
  detail?: string;
  icon: IconName;
  choices: readonly (ImportChoice & { value: Value })[];
  value: Value;
  onChange(value: Value): void;
}

function ChoiceRow<Value extends string>({
  label,
  detail,
  icon,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const { showActionSheet } = useOverlays();
  const showChoices = () =>
    showActionSheet(
      label,
      choices.map((choice) => ({
        key: choice.value,
        label: choice.label,
        icon: choice.icon ?? icon,
        isSelected: choice.value === value,
        run: () => onChange(choice.value),
      })),
    );
  const valueLabel = choices.find((choice) => choice.value === value)?.label;
  return <ButtonRow label={label} detail={detail} value={valueLabel} onPress={showChoices} />;
}

export function ColumnsGroup({ result: { table }, options, onChangeOptions }: OptionProps) {
  const { t } = useTranslation();
  return (
    <FormGroup title={t('importReview.columnsTitle')}>
      {table?.columns.map(({ index, name, sampleText, targetKey }) => (
        <ChoiceRow
          key={index}
          label={name}
          detail={sampleText}
          icon="table-column"
          choices={table.targetChoices}
          value={targetKey}
          onChange={(key) =>
            onChangeOptions({
              targetKeysByColumnIndex: { ...options.targetKeysByColumnIndex, [index]: key },
            })
          }
        />
      ))}
    </FormGroup>
  );
}

export function FileSettingsGroup({ result: { table, encoding }, onChangeOptions }: OptionProps) {
  const { t } = useTranslation();
  return (
    <FormGroup title={t('importReview.fileTitle')}>
      {table && (
        <SwitchRow
          label={t('importReview.hasHeader')}
          value={table.hasHeader}
          onChange={(hasHeader) => onChangeOptions({ hasHeader })}
        />
      )}
      <ChoiceRow
        label={t('importReview.encoding')}
        icon="translate"
        choices={TEXT_ENCODINGS.map((value) => ({
          value,
          label: t(`importReview.encodings.${value}`),
        }))}
        value={encoding}
        onChange={(value) => onChangeOptions({ encoding: value })}
      />
    </FormGroup>
  );
}
