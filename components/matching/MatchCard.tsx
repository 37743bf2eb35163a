import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentFormSheet } from '@/components/appointments/AppointmentFormSheet';
import { Badge } from '@/components/common/Badge';
import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import type { MatchDetails } from '@/types/matching';
import type { FormPrefill } from '@/types/quickAdd';
import type { Person, Property } from '@/types/records';
import { listMatchReasons, type MatchReason } from '@/utils/matching';

interface MatchCardProps extends PropsWithChildren {
  /** The name of the listed record, for the accessible name of Book. */
  name: string;
  match: MatchDetails;
  applicant: Pick<Person, 'id' | 'max_price' | 'min_bedrooms' | 'deleted'>;
  property: Pick<Property, 'id' | 'kind'>;
  isMarketingRefused?: boolean;
}

function ReasonLabel({ label, isMet }: MatchReason) {
  return (
    <View style={styles.reason}>
      <Icon
        name={isMet ? 'checkmark-circle' : 'alert-circle'}
        hue={isMet ? 'green' : 'amber'}
        size={15}
        isInline
      />
      <Text
        variant="secondary"
        color="labelText"
        hue={isMet ? undefined : 'amber'}
        style={styles.reasonText}
      >
        {label}
      </Text>
    </View>
  );
}

/** `children` is the row of the listed applicant or property. */
export function MatchCard({
  name,
  match,
  applicant,
  property,
  isMarketingRefused,
  children,
}: MatchCardProps) {
  const { t } = useTranslation();
  const { viewing_status: viewingStatus } = match;
  const prefill: FormPrefill = {
    personId: applicant.id,
    propertyId: property.id,
    appointmentType: 'viewing',
  };

  return (
    <RowCard>
      {children}
      <View style={styles.footer}>
        <View style={styles.details}>
          {(viewingStatus !== null || isMarketingRefused) && (
            <View style={styles.badges}>
              {viewingStatus && (
                <Badge
                  label={t(`matching.viewingStatus.${viewingStatus}`)}
                  hue={viewingStatus === 'booked' ? 'blue' : 'slate'}
                />
              )}
              {isMarketingRefused && <Badge label={t('matching.marketingRefused')} hue="red" />}
            </View>
          )}
          <View accessible style={styles.reasons}>
            {listMatchReasons(match, applicant, property.kind).map((reason) => (
              <ReasonLabel key={reason.label} {...reason} />
            ))}
          </View>
        </View>
        {!applicant.deleted && (
          <TextLink
            label={t('matching.book')}
            aria-label={t('matching.bookViewing', { name })}
            variant="bodyStrong"
            onPress={() => openSheet(<AppointmentFormSheet prefill={prefill} />)}
          />
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SIZES.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  details: { flex: 1, paddingVertical: 10, gap: 7 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 3 },
  reason: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  reasonText: { flexShrink: 1 },
});
