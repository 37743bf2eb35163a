import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useFormField } from '@/components/form/useFormField';
import type { PersonRole } from '@/types/records';
import { findPersonLink, type PersonSource } from '@/utils/personLinks';

/** Renders nothing unless a person with the chosen roles can be linked to `source`. */
export function PersonLinkField({ source }: { source: PersonSource }) {
  const { t } = useTranslation();
  const { value: isLinked, setValue: setIsLinked } = useFormField<boolean>('isLinked');
  const link = findPersonLink(source, useFormField<PersonRole[]>('roles').value);

  if (!link) {
    return null;
  }
  return (
    <Card>
      <ListRow
        role="checkbox"
        aria-checked={isLinked}
        title={t(`people.form.link.${link.kind}`)}
        leading={
          <Icon
            name={isLinked ? 'checkbox' : 'square-outline'}
            color={isLinked ? 'accentText' : 'strongBorder'}
            size={24}
          />
        }
        trailing={null}
        onPress={() => setIsLinked(!isLinked)}
      />
    </Card>
  );
}
