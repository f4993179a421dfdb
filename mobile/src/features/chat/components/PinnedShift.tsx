import type { ShiftBrief } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/features/auth/useUser';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useFormat } from '@/hooks/useFormat';
import { useGo } from '@/hooks/useGo';
import { makeStyles, space, touchTarget } from '@/theme';

interface PinnedShiftProps {
  shift: ShiftBrief;
  applicationId: string | null;
}

export function PinnedShift({
  shift,
  applicationId,
}: PinnedShiftProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const words = useShiftWords();
  const go = useGo();
  const isFacility = useUser().role === 'facility';

  function open(): void {
    if (applicationId)
      go.to(isFacility ? 'Applicant' : 'Application', { applicationId });
    else go.to(isFacility ? 'Posting' : 'ShiftDetail', { shiftId: shift.id });
  }

  return (
    <Touchable onPress={open} style={styles.band}>
      <Column style={styles.line}>
        <Icon name="calendar" color="info" />
        <Text color="info" grow>
          <Text weight="bold">{words.title(shift)}</Text>
          {` · ${format.day(shift.date)} · ${format.clock({ ...shift, time: shift.startTime })}`}
        </Text>
        <Icon name="chevron-right" color="info" />
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  band: { backgroundColor: tones.info.fill, outlineOffset: -2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    paddingVertical: space.xs,
  },
}));
