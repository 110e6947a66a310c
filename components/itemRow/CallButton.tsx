import { useTranslation } from 'react-i18next';

import { useLinks } from '@/hooks/useLinks';

import { IconButton } from '../IconButton';

export function CallButton({ title, phone }: { title: string; phone: string }) {
  const { t } = useTranslation();
  const { dialPhone } = useLinks();
  return (
    <IconButton
      icon="phone-outline"
      label={t('listTypes.row.call', { title })}
      isRaised
      onPress={() => dialPhone(phone)}
    />
  );
}
