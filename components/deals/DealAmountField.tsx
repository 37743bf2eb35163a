import { Notice } from '@/components/common/Notice';
import { MoneyField } from '@/components/form/MoneyField';
import type { TextFieldProps } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import type { Property } from '@/types/records';
import { formatAskingPrice, getRentBiddingWarning } from '@/utils/dealLabels';
import { parsePounds } from '@/utils/money';

interface DealAmountFieldProps extends TextFieldProps {
  property: Pick<Property, 'kind' | 'price'> | null;
}

/** A price or rent for `property`, shown with its asking price. */
export function DealAmountField({ property, ...fieldProps }: DealAmountFieldProps) {
  const amount = parsePounds(useFormField<string>(fieldProps.name).value) ?? 0;
  const warning = getRentBiddingWarning(amount, property);

  return (
    <>
      <MoneyField {...fieldProps} hint={formatAskingPrice(property)} />
      {warning && <Notice message={warning} />}
    </>
  );
}
