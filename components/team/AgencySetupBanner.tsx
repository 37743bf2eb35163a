import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { PersonFormSheet } from '@/components/people/PersonFormSheet';
import { PropertyFormSheet } from '@/components/properties/PropertyFormSheet';
import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import { useAgencySession } from '@/context/SessionContext';
import { openSheet } from '@/hooks/sheetStore';
import { useCurrentMember } from '@/hooks/useMembers';
import { useSetupProgress } from '@/hooks/useTeam';

/** Leads an admin to the first steps, until the agency has a person and a property. */
export function AgencySetupBanner() {
  const { t } = useTranslation();
  const { agency } = useAgencySession();
  const isAdmin = useCurrentMember().role === 'admin';
  const progress = useSetupProgress();

  if (!isAdmin || !progress || (progress.hasPerson && progress.hasProperty)) {
    return null;
  }

  const title = t('team.setup.title');
  const items = compact<MenuItem>([
    {
      label: t('team.setup.invite'),
      description: t('team.setup.inviteHint'),
      icon: 'people',
      onPress: () => router.navigate('/settings/team'),
    },
    !progress.hasProperty && {
      label: t('team.setup.property'),
      description: t('team.setup.propertyHint'),
      icon: 'home',
      onPress: () =>
        openSheet(<PropertyFormSheet prefill={{ propertyDefaults: { status: 'available' } }} />),
    },
    !progress.hasPerson && {
      label: t('team.setup.person'),
      description: t('team.setup.personHint'),
      icon: 'person-add',
      onPress: () => openSheet(<PersonFormSheet />),
    },
    {
      label: t('team.setup.import'),
      description: t('team.setup.importHint'),
      icon: 'cloud-upload',
      onPress: () => router.navigate('/settings/import'),
    },
  ]);

  return (
    <Banner
      icon="flag-outline"
      hue="blue"
      message={title}
      note={t('team.setup.open')}
      onPress={() => openSheet(<MenuSheet title={title} subtitle={agency.name} items={items} />)}
    />
  );
}
