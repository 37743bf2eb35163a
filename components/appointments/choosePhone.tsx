import { MenuSheet } from '@/components/sheet/MenuSheet';
import { openSheet } from '@/hooks/sheetStore';
import type { PersonSummary } from '@/services/people.service';
import type { IconName } from '@/types/icons';
import { formatPersonName } from '@/utils/labels';

interface PhoneChoice {
  title: string;
  icon: IconName;
  people: PersonSummary[];
  onSelect: (phone: string, person: PersonSummary) => void;
}

export function hasAnyPhone(people: PersonSummary[]): boolean {
  return people.some((person) => person.phones.length > 0);
}

/** Asks which number to use, unless `people` have only one between them. */
export function choosePhone({ title, icon, people, onSelect }: PhoneChoice): void {
  const items = people.flatMap((person) =>
    person.phones.map((phone) => ({
      label: formatPersonName(person),
      description: phone,
      icon,
      onPress: () => onSelect(phone, person),
    })),
  );
  if (items.length === 1) {
    items[0].onPress();
  } else {
    openSheet(<MenuSheet title={title} items={items} />);
  }
}
