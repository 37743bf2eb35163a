import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { useAgencySession } from '@/context/SessionContext';
import { useRevealDeal } from '@/hooks/pipelineStore';
import { showToast } from '@/hooks/toast';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { savePerson } from '@/services/people.service';
import { linkPerson } from '@/services/personLinks.service';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { FormPrefill } from '@/types/quickAdd';
import type { Deal, LinkType, Person, PersonRole } from '@/types/records';
import { findPersonLink, getLikelyRole } from '@/utils/personLinks';
import { getRecordPath } from '@/utils/routes';
import {
  buildPersonFields,
  buildPersonValues,
  parsePersonSearch,
  personSchema,
  type PersonValues,
} from '@/utils/validation/person';

import { PersonFormFields } from './PersonFormFields';
import { PersonLinkField } from './PersonLinkField';

interface PersonFormSheetProps {
  person?: Person;
  prefill?: FormPrefill;
  defaultRole?: PersonRole;
  /** The text of a search that did not find this person, which starts the form. */
  searchText?: string;
  /** Also receives an existing person whom the user chooses instead of adding a duplicate. */
  onSaved?: (personId: string) => void;
}

interface SaveResult {
  personId: string;
  deal: Deal | null;
}

function getSourceId(prefill: FormPrefill | undefined, type: LinkType): string | null {
  return prefill?.source?.type === type ? prefill.source.id : null;
}

export function PersonFormSheet({
  person,
  prefill,
  defaultRole,
  searchText = '',
  onSaved,
}: PersonFormSheetProps) {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const revealDeal = useRevealDeal();
  const propertyQuery = useRecordQuery('properties', getSourceId(prefill, 'property'));
  const appointmentQuery = useRecordQuery('appointments', getSourceId(prefill, 'appointment'));

  // The form reads its initial role once, and the source record determines it.
  if (propertyQuery.isPending || appointmentQuery.isPending) {
    return null;
  }
  const source = { property: propertyQuery.data, appointment: appointmentQuery.data };
  const defaults = {
    ...parsePersonSearch(searchText),
    owner_id: memberId,
    roles: compact([defaultRole ?? getLikelyRole(source)]),
  };

  async function saveValues(
    writer: RecordWriter,
    values: PersonValues,
    loaded: Person | null,
  ): Promise<SaveResult> {
    const personId = await savePerson(writer, loaded, buildPersonFields(values));
    const link = findPersonLink(source, values.roles);
    const deal = link && values.isLinked ? await linkPerson(writer, personId, link) : null;
    return { personId, deal };
  }

  function handleSaved({ personId, deal }: SaveResult): void {
    if (deal) {
      revealDeal(deal);
    }
    if (onSaved) {
      onSaved(personId);
    } else if (!person) {
      const onPress = () => router.push(getRecordPath({ type: 'person', id: personId }));
      showToast({
        message: t('people.form.saved'),
        action: { label: t('people.form.open'), onPress },
      });
    }
  }

  return (
    <RecordFormSheet
      table="people"
      record={person ?? null}
      title={person ? t('people.form.editTitle') : t('people.form.newTitle')}
      submitLabel={t('people.form.save')}
      schema={personSchema}
      buildValues={(record) => buildPersonValues(record ?? defaults)}
      saveValues={saveValues}
      feedback={{ message: t('people.form.saved') }}
      onSaved={handleSaved}
    >
      <PersonFormFields
        personId={person?.id}
        linkField={<PersonLinkField source={source} />}
        onUseExisting={onSaved}
      />
    </RecordFormSheet>
  );
}
