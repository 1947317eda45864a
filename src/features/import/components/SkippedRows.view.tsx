import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { RowLayout } from '../../../components/rows/RowLayout';
import { Section } from '../../../components/Section';
import type { SkippedRow } from '../../../domain/csv/readTrips';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

export function SkippedRowsView({ rows }: { rows: SkippedRow[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title="Skipped rows" count={rows.length}>
      <RowCard>
        {rows.slice(0, visibleCount).map(({ line, reason }) => (
          <RowLayout key={line} title={`Line ${line}`} description={reason} />
        ))}
      </RowCard>
      {visibleCount < rows.length && (
        <Button
          variant="link"
          label="Show more skipped rows"
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </Section>
  );
}
