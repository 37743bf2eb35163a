import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { useMemberOptions } from '@/components/form/MemberField';
import { HeaderChip } from '@/components/header/HeaderChip';
import { SegmentedControl } from '@/components/header/SegmentedControl';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { PROPERTY_KINDS } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { usePipelineStore } from '@/hooks/pipelineStore';
import { openSheet } from '@/hooks/sheetStore';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useMemberNames } from '@/hooks/useMembers';
import { usePreference } from '@/hooks/usePreference';
import { getFirstName } from '@/utils/labels';
import type { Pipeline } from '@/utils/pipeline';

export function PipelineFilters({ pipeline }: { pipeline: Pipeline }) {
  const { t } = useTranslation();
  const [, setKind] = usePreference('pipelineKind');
  const assigneeId = usePipelineStore((state) => state.assigneeId);
  const showsClosed = usePipelineStore((state) => state.showsClosed);
  const memberOptions = useMemberOptions();
  const getMemberName = useMemberNames();
  const hasShortLabels = useIsNarrowScreen() && pipeline.hasBothKinds;
  const assigneeLabel = assigneeId
    ? getFirstName(getMemberName(assigneeId))
    : t(`deals.pipeline.${hasShortLabels ? 'everyoneShort' : 'everyone'}`);

  function openAssigneePicker(): void {
    const everyoneOption = {
      value: null,
      label: t('deals.pipeline.everyone'),
      leading: <IconTile icon="people" hue="slate" />,
    };
    openSheet(
      <OptionSheet<string | null>
        title={t('deals.pipeline.assigneeTitle')}
        options={[everyoneOption, ...memberOptions]}
        value={assigneeId}
        onSelect={(memberId) => usePipelineStore.setState({ assigneeId: memberId })}
      />,
    );
  }

  return (
    <ScrollView
      horizontal
      bounces={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {pipeline.hasBothKinds && (
        <SegmentedControl
          label={t('deals.pipeline.kind')}
          options={PROPERTY_KINDS.map((value) => ({
            value,
            label: t(`deals.pipeline.kinds.${value}`),
          }))}
          value={pipeline.kind}
          onChange={setKind}
        />
      )}
      <View style={styles.chips}>
        <HeaderChip
          behavior="menu"
          label={assigneeLabel}
          isActive={assigneeId !== null}
          onPress={openAssigneePicker}
        />
        <HeaderChip
          behavior="toggle"
          label={t(`deals.pipeline.${hasShortLabels ? 'showClosedShort' : 'showClosed'}`)}
          isActive={showsClosed}
          onPress={() => usePipelineStore.setState({ showsClosed: !showsClosed })}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the controls' touch targets, which overhang them, inside the scroll view.
  scroller: { flexGrow: 0, marginHorizontal: -SIZES.headerGutter, marginVertical: -3 },
  row: {
    flexGrow: 1,
    paddingHorizontal: SIZES.headerGutter,
    paddingVertical: 3,
    justifyContent: 'space-between',
    gap: 6,
  },
  chips: { flexDirection: 'row', gap: 5 },
});
