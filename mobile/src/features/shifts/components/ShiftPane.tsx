import { useState, type ReactNode } from 'react';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { ScoreCard } from '@/features/matching/components/ScoreCard';
import { FacilityReviews } from '@/features/reviews/components/FacilityReviews';
import { useGo } from '@/hooks/useGo';
import { useGetShiftQuery } from '../api';
import type { Origin } from '../feedOriginSlice';
import { AboutCard } from './AboutCard';
import { ApplySheet } from './ApplySheet';
import { LocationCard } from './LocationCard';
import { OriginNote } from './OriginNote';
import { PayBreakdown } from './PayBreakdown';
import { ShiftActions } from './ShiftActions';
import { ShiftHeading } from './ShiftHeading';

interface ShiftPaneProps {
  shiftId: string;
  /** Where to measure from, if not from home. */
  origin?: Origin;
}

export function ShiftPane({ shiftId, origin }: ShiftPaneProps): ReactNode {
  const go = useGo();
  const [isApplying, setIsApplying] = useState(false);
  const query = useGetShiftQuery({
    params: { id: shiftId },
    query: { lat: origin?.lat, lng: origin?.lng },
  });
  const openFacility = (facilityId: string, segment?: string): void =>
    go.to('FacilityPage', { facilityId, segment });

  return (
    <QueryState query={query}>
      {(shift) => (
        <>
          <Pane
            onRefresh={query.refetch}
            footer={
              <ShiftActions
                shift={shift}
                onApply={() => setIsApplying(true)}
                onOpenApplication={(applicationId) =>
                  go.to('Application', { applicationId })
                }
              />
            }
          >
            <ShiftHeading
              shift={shift}
              onOpenFacility={() => openFacility(shift.facilityId)}
            />
            <PayBreakdown shift={shift} />
            {origin && <OriginNote origin={origin} />}
            <ScoreCard
              shift={shift}
              onEditPreferences={() => go.to('Preferences')}
              onAddHome={() => go.to('ProfileSetup')}
            />
            <AboutCard shift={shift} onOpenLicenses={() => go.to('Licenses')} />
            <LocationCard shift={shift} />
            <FacilityReviews
              facilityId={shift.facilityId}
              onSeeAll={() => openFacility(shift.facilityId, 'reviews')}
            />
          </Pane>
          <ApplySheet
            shift={shift}
            visible={isApplying}
            onClose={() => setIsApplying(false)}
            onOpenShift={(id) => go.to('ShiftDetail', { shiftId: id })}
          />
        </>
      )}
    </QueryState>
  );
}
