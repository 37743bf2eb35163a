import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import type { Property } from '@/types/records';
import { formatPounds } from '@/utils/money';

interface PriceTextProps {
  property: Pick<Property, 'price' | 'kind'>;
  isOnHeader?: boolean;
}

/** A prominent price, with "pcm" and "Price not set" in a quieter style. */
export function PriceText({ property, isOnHeader }: PriceTextProps) {
  const { t } = useTranslation();
  const variant = isOnHeader ? 'title' : 'price';
  const secondaryColor = isOnHeader ? 'headerSecondaryText' : 'secondaryText';

  if (property.price === 0) {
    return (
      <Text variant={variant} color={secondaryColor} isCompact={isOnHeader}>
        {t('records.priceNotSet')}
      </Text>
    );
  }
  return (
    <Text variant={variant} color={isOnHeader ? 'headerText' : 'text'} isCompact={isOnHeader}>
      {formatPounds(property.price)}
      {property.kind === 'let' && (
        <Text variant="label" color={secondaryColor} isCompact={isOnHeader}>
          {` ${t('records.monthlySuffix')}`}
        </Text>
      )}
    </Text>
  );
}
