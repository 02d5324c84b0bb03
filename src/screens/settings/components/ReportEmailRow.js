import { useState } from 'react';
import {
  useGetReportEmailQuery,
  useSaveReportEmailMutation,
} from '../../../api/reportEmail';
import {
  ListRow,
  RowGroup,
  SectionTitle,
  SelectSheet,
  showToast,
} from '../../../components';
import { REPORT_FREQUENCY_OPTIONS } from '../../../domain/reportEmail';

function describeSetting({ data, isFetching }) {
  if (!data) {
    return isFetching ? 'Loading…' : 'Needs a connection. Tap to try again.';
  }
  return REPORT_FREQUENCY_OPTIONS.find(({ value }) => value === data.frequency)
    .description;
}

export function ReportEmailRow() {
  const query = useGetReportEmailQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [saveReportEmail] = useSaveReportEmailMutation();
  const [isChoosing, setIsChoosing] = useState(false);

  async function saveFrequency(frequency) {
    const { error } = await saveReportEmail({ frequency });
    if (error) {
      showToast({ tone: 'danger', title: 'Not saved', message: error.message });
    }
  }

  return (
    <>
      <SectionTitle title="Reports" />
      <RowGroup>
        <ListRow
          icon="email-outline"
          title="Report email"
          subtitle={describeSetting(query)}
          onPress={() => (query.data ? setIsChoosing(true) : query.refetch())}
        />
      </RowGroup>
      <SelectSheet
        isOpen={isChoosing}
        title="Report email"
        options={REPORT_FREQUENCY_OPTIONS}
        value={query.data?.frequency}
        onChange={saveFrequency}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
