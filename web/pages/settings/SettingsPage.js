import { useState } from 'react';
import {
  useGetReportEmailQuery,
  useSaveReportEmailMutation,
} from '../../../src/api/reportEmail';
import { REPORT_FREQUENCY_OPTIONS } from '../../../src/domain/reportEmail';
import {
  Button,
  Card,
  ChoiceGroup,
  Notice,
  PageHeader,
  QueryState,
  showToast,
  Skeleton,
} from '../../components';
import { useSession } from '../../session/SessionContext';
import {
  readShortcutSetting,
  saveShortcutSetting,
} from '../visit/shortcutSetting';
import styles from './settings.module.css';

const SHORTCUT_OPTIONS = [
  {
    value: 'on',
    label: 'On',
    description: 'R, X, U, J, K and the arrow keys act on the open visit',
  },
  { value: 'off', label: 'Off', description: 'Use the buttons instead' },
];

function ShortcutsCard() {
  const [setting, setSetting] = useState(readShortcutSetting);

  function changeSetting(value) {
    saveShortcutSetting(value);
    setSetting(value);
  }

  return (
    <Card title="Keyboard shortcuts">
      <ChoiceGroup
        label="In this browser"
        options={SHORTCUT_OPTIONS}
        value={setting}
        onChange={changeSetting}
      />
    </Card>
  );
}

function ReportEmailForm({ savedFrequency }) {
  const [draft, setDraft] = useState(null);
  const [saveReportEmail, { error, isLoading }] = useSaveReportEmailMutation();
  const frequency = draft ?? savedFrequency;

  async function submitForm(event) {
    event.preventDefault();
    const { data } = await saveReportEmail({ frequency });
    if (data) {
      showToast({ title: 'Report email saved' });
    }
  }

  return (
    <form className={styles.stack} onSubmit={submitForm}>
      <ChoiceGroup
        label="How often"
        options={REPORT_FREQUENCY_OPTIONS}
        value={frequency}
        onChange={setDraft}
      />
      {error && <Notice tone="danger">{error.message}</Notice>}
      <div>
        <Button type="submit" variant="primary" isBusy={isLoading}>
          Save
        </Button>
      </div>
    </form>
  );
}

export function SettingsPage() {
  const { user, organization } = useSession();
  const query = useGetReportEmailQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <>
      <PageHeader title="Settings" subtitle={user.email} />
      <div className={styles.column}>
        <Card title="Report email">
          <div className={styles.stack}>
            <p>
              Your scores against their targets, the stores that fell most,
              unavailable products, price outliers, missed and flagged visits,
              phantom stock and open sales at risk.
            </p>
            <p className="secondary">
              Days and times follow your organization’s time zone,{' '}
              {organization.timeZone.replaceAll('_', ' ')}.
            </p>
            <QueryState
              query={query}
              skeleton={<Skeleton rowCount={3} rowHeight={60} />}
            >
              {({ frequency }) => (
                <ReportEmailForm savedFrequency={frequency} />
              )}
            </QueryState>
          </div>
        </Card>
        <ShortcutsCard />
      </div>
    </>
  );
}
