import { Callout } from '@/components/ui/Callout';
import { DayField } from '@/components/ui/DayField';
import { Loaded } from '@/components/ui/Loaded';
import { useFreeScansLeft } from '@/features/premium/useFreeScansLeft';
import { usePlan } from '@/features/premium/usePlan';
import { UNRATED_QUOTE_DAYS } from '@/features/rating/quoteAge';
import { useNow } from '@/services/queries/Clock';
import { localDay } from '@/utils/time';
import { readDay } from '@/utils/typedDay';

import { gapsOf, warningOf } from '../gapsText';
import { shareOut } from '../previews';
import { changesIn } from '../previewText';
import type { Entry } from '../rateEntry';
import { usePreviews } from '../usePreviews';
import type { Saving } from '../useSaving';
import { GapsCard } from './GapsCard';
import { LinesCard } from './LinesCard';
import { SaveControls } from './SaveControls';
import { StockPreview } from './StockPreview';
import { TablePreview } from './TablePreview';

/** With no `day`, it is today. */
export type AsOf = { day: string | undefined; pick: (day: string) => void };

type Props = {
  entry: Entry;
  asOf: AsOf;
  saving: Saving;
  /** Each new one but null brings the ratings into view. */
  cue: unknown;
  beforeSaving?: () => Promise<void>;
};

const PLACEHOLDER_HEIGHT = 280;

/** The part of the review that all three ways in share: the ratings, saving them, and what is missing. */
export function EntryReview({ entry, asOf, saving, cue, beforeSaving }: Props) {
  const today = localDay(useNow());
  const typedDay = asOf.day ?? today;
  const day = readDay(typedDay, today);
  const { data, isCurrent, ...query } = usePreviews(entry, day.value ?? today);
  const plan = usePlan();
  const freeScans = useFreeScansLeft();
  const scansLeft = plan && (plan.isPremium ? Infinity : freeScans);
  if (query.error || !data || scansLeft === undefined) {
    return (
      <Loaded query={{ ...query, data: undefined }} height={PLACEHOLDER_HEIGHT}>
        {() => null}
      </Loaded>
    );
  }

  const { scans, previews, badRows, unreadCells } = data;
  const shares = shareOut(previews, scansLeft);
  const changes = changesIn(shares.toSave, plan?.isPremium ?? false);
  const save = () =>
    saving.start({
      scans: shares.toSave.map(({ scan }) => scan),
      changed: changes.count,
      first: beforeSaving,
    });
  const controls = (
    <SaveControls
      shares={shares}
      scansLeft={scansLeft}
      saving={saving}
      onSave={isCurrent && day.problem === undefined ? save : undefined}
    >
      <DayField
        label="As of"
        hint={`The day of the prices. Those over ${UNRATED_QUOTE_DAYS} days old give no rating.`}
        latest={today}
        value={typedDay}
        problem={day.problem}
        onChangeText={asOf.pick}
      />
    </SaveControls>
  );
  const gaps = <GapsCard gaps={gapsOf(scans)} />;
  return (
    <>
      {scans.length === 0 && <Callout message="No row gave a stock that can be rated." />}
      {scans.length === 1 && (
        <StockPreview scan={scans[0]!} cue={cue} changes={changes} gaps={gaps}>
          {controls}
        </StockPreview>
      )}
      {scans.length > 1 && (
        <>
          <TablePreview cue={cue} shares={shares} warning={warningOf(data)} changes={changes}>
            {controls}
          </TablePreview>
          {gaps}
        </>
      )}
      <LinesCard title="Rows left out" lines={badRows} />
      <LinesCard title="Cells not read" intro="These count as missing." lines={unreadCells} />
    </>
  );
}
