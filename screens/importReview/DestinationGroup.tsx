import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useNamePrompt } from '@/hooks/useNamePrompt';
import type { ListContents } from '@/lib/files/listContents';
import { useTypePicker } from '@/screens/listEditor/TypePicker';

import type { OptionProps } from './optionProps';
import type { Destination } from './useDestination';

interface DestinationGroupProps extends OptionProps {
  contents: ListContents;
  destination: Destination;
}

export function DestinationGroup({
  result,
  contents,
  destination,
  onChangeOptions,
}: DestinationGroupProps) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const showTypePicker = useTypePicker();
  const promptForName = useNamePrompt();
  const { list, candidateLists, duplicateIds } = destination;
  const { currency } = useFormatContext(list);
  const { type, currency: fileCurrency } = contents.list;
  const hasFixedType = result.format === 'gpx' || result.format === 'opml';

  const chooseType = () =>
    showTypePicker({
      selectedType: type,
      // Each type has its own fields, so the columns are matched anew.
      onSelect: (listType) => onChangeOptions({ listType, targetKeysByColumnIndex: {} }),
    });

  const chooseList = () =>
    showActionSheet(t('importReview.destination'), [
      {
        key: 'newList',
        label: t('importReview.newList'),
        icon: 'plus',
        isSelected: !list,
        run: () => destination.setListId(undefined),
      },
      ...candidateLists.map(({ id, name, icon }) => ({
        key: id,
        label: name,
        icon,
        isSelected: id === list?.id,
        run: () => destination.setListId(id),
      })),
    ]);

  const editName = () =>
    promptForName({
      title: t('importReview.nameTitle'),
      initialText: destination.name,
      async submit(name) {
        destination.setName(name);
        return true;
      },
    });

  return (
    <>
      <FormGroup title={t('importReview.destinationTitle')}>
        {!hasFixedType && (
          <ButtonRow
            label={t('importReview.type')}
            value={t(`listTypes.${type}.name`)}
            onPress={chooseType}
          />
        )}
        {candidateLists.length > 0 && (
          <ButtonRow
            label={t('importReview.destination')}
            value={list?.name ?? t('importReview.newList')}
            onPress={chooseList}
          />
        )}
        {!list && (
          <ButtonRow label={t('importReview.name')} value={destination.name} onPress={editName} />
        )}
        {duplicateIds.size > 0 && (
          <SwitchRow
            label={t('importReview.skipDuplicates')}
            detail={t('importReview.duplicateCount', { count: duplicateIds.size })}
            value={destination.skipsDuplicates}
            onChange={destination.setSkipsDuplicates}
          />
        )}
      </FormGroup>
      {list && fileCurrency && fileCurrency !== currency ? (
        <Banner message={t('importReview.otherCurrency', { fileCurrency, currency })} />
      ) : null}
    </>
  );
}
