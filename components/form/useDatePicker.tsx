import { useDependencies } from '@/context/DependenciesContext';
import { openSheet } from '@/hooks/sheetStore';
import type { DatePickerProps } from '@/types/dependencies';

/** Returns a function that opens the phone's date or time picker. */
export function useDatePicker(): (props: DatePickerProps) => void {
  const { DatePicker } = useDependencies();
  return (props) => openSheet(<DatePicker {...props} />);
}
