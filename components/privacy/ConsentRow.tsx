import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { SETTINGS_ICON_SIZE, SettingsRow } from '@/components/settings/SettingsRow';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import type { Emblem } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { useWrite } from '@/hooks/useWrite';
import { setMarketingConsent } from '@/services/privacy.service';
import type { MarketingConsent, Person } from '@/types/records';
import { formatDate } from '@/utils/dates';
import { formatPersonName, joinDetails } from '@/utils/labels';

const CONSENTS: MarketingConsent[] = ['given', 'refused', 'not_asked'];

const CONSENT_EMBLEMS: Record<MarketingConsent, Emblem> = {
  given: { icon: 'thumbs-up', hue: 'green' },
  refused: { icon: 'ban', hue: 'red' },
  not_asked: { icon: 'help-circle', hue: 'slate' },
};

export function ConsentRow({ person }: { person: Person }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { marketing_consent: currentConsent, marketing_consent_at: answeredAt } = person;
  const title = t('privacy.consent.title');
  const statusText = joinDetails(
    t(`privacy.consent.label.${currentConsent}`),
    answeredAt && formatDate(answeredAt, 'D MMM YYYY'),
  );

  async function saveConsent(consent: MarketingConsent): Promise<void> {
    // Selecting the current answer again must not overwrite its date.
    if (consent !== currentConsent) {
      await runWrite((writer) => setMarketingConsent(writer, person.id, consent), {
        message: t('privacy.consent.saved'),
        canUndo: true,
      });
    }
  }

  function openOptions(): void {
    openSheet(
      <OptionSheet
        title={title}
        subtitle={formatPersonName(person)}
        options={CONSENTS.map((consent) => ({
          value: consent,
          label: t(`privacy.consent.label.${consent}`),
          description: t(`privacy.consent.description.${consent}`),
          leading: <IconTile {...CONSENT_EMBLEMS[consent]} size={SETTINGS_ICON_SIZE} />,
        }))}
        value={currentConsent}
        onSelect={saveConsent}
      />,
    );
  }

  return (
    <SettingsRow
      {...CONSENT_EMBLEMS[currentConsent]}
      title={title}
      subtitle={statusText}
      aria-label={`${title}: ${statusText}`}
      onPress={person.deleted ? undefined : openOptions}
    />
  );
}
