import { Notice } from '@/components/common/Notice';
import { useUnsentWork } from '@/hooks/useSettings';
import { formatUnsentWarning } from '@/utils/unsentWork';

export function UnsentWorkNotice() {
  const work = useUnsentWork();
  const warning = work && formatUnsentWarning(work);
  return warning ? <Notice message={warning} /> : null;
}
