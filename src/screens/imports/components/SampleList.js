import { useState } from 'react';
import { Button, RowGroup, SectionTitle, Text } from '../../../components';
import { formatNumber } from '../../../domain/formatting';

const COLLAPSED_ROW_COUNT = 3;

/** A titled card of `rows`, the first of `totalCount`, of which a few show until it is expanded. */
export function SampleList({ title, rows, totalCount }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - shownRows.length;
  return (
    <>
      <SectionTitle
        title={title}
        right={
          shownRows.length < totalCount && (
            <Text variant="caption">
              First {shownRows.length} of {formatNumber(totalCount)}
            </Text>
          )
        }
      />
      <RowGroup>
        {shownRows}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            title={`Show ${hiddenCount} more`}
            label={`Show ${hiddenCount} more ${title.toLowerCase()}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
