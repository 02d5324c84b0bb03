import { useListReportFormsQuery } from '../../../src/api/answerReports';
import { zFormResponseSort } from '../../../src/api/generated/schemas';
import { formatCount } from '../../../src/domain/formatting';
import {
  Card,
  EmptyState,
  PageHeader,
  QueryState,
  SegmentedControl,
  SelectField,
  useTableState,
  useUrlParams,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import { FieldSummaries } from './FieldSummaries';
import styles from './forms.module.css';
import { ResponseTable } from './ResponseTable';

const VIEW_OPTIONS = [
  { value: 'summary', label: 'Summary' },
  { value: 'responses', label: 'Responses' },
];

const hasResponses = ({ responseCount }) => responseCount > 0;

const formatOption = (name, { responseCount }) =>
  `${name} · ${formatCount(responseCount, 'response')}`;

/** Returns the form and version that the URL names, or else the first ones with a response. */
function findFormVersion(forms, { formId, formVersion }) {
  const form =
    forms.find(({ id }) => id === formId) ??
    forms.find(hasResponses) ??
    forms[0];
  const version =
    form?.versions.find(
      item => form.id === formId && String(item.formVersion) === formVersion,
    ) ??
    form?.versions.find(hasResponses) ??
    form?.versions[0];
  return { form, version };
}

function FormPicker({ forms, form, version, view, onChange }) {
  return (
    <Card>
      <div className={styles.picker}>
        <SelectField
          label="Form"
          options={forms.map(item => ({
            value: item.id,
            label: formatOption(
              item.isDeleted ? `${item.title} (deleted)` : item.title,
              item,
            ),
          }))}
          value={form.id}
          onChange={formId => onChange({ formId, formVersion: null })}
        />
        {form.versions.length > 1 && (
          <SelectField
            label="Version"
            options={form.versions.map(item => ({
              value: String(item.formVersion),
              label: formatOption(`Version ${item.formVersion}`, item),
            }))}
            value={String(version.formVersion)}
            onChange={formVersion => onChange({ formId: form.id, formVersion })}
          />
        )}
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={value => onChange({ view: value })}
        />
      </div>
    </Card>
  );
}

export function FormsPage() {
  const { filter } = useReportFilter();
  const [params, updateParams] = useUrlParams();
  const tableState = useTableState({
    sortSchema: zFormResponseSort,
    sort: 'date',
    descending: true,
    pageSize: 25,
  });
  const query = useListReportFormsQuery(filter);
  const { form, version } = findFormVersion(query.data ?? [], params);
  const formFilter = {
    ...filter,
    formId: form?.id,
    formVersion: version?.formVersion,
  };
  const { sort, descending } = tableState.params;
  const csvExport = form && {
    url: '/reports/form-responses.csv',
    name: `${form.title} v${version.formVersion}`,
    params: { ...formFilter, sort, descending },
  };

  const view = params.view === 'responses' ? 'responses' : 'summary';
  const views = {
    summary: <FieldSummaries formFilter={formFilter} />,
    responses: (
      <ResponseTable formFilter={formFilter} tableState={tableState} />
    ),
  };

  function renderForms(forms) {
    if (!form) {
      return (
        <Card>
          <EmptyState
            icon="clipboard-text-outline"
            title="No forms yet"
            message="Build one in the Aislemark app, under Setup. Its responses appear here."
          />
        </Card>
      );
    }
    return (
      <>
        <FormPicker
          forms={forms}
          form={form}
          version={version}
          view={view}
          onChange={updateParams}
        />
        {hasResponses(version) ? (
          views[view]
        ) : (
          <Card>
            <EmptyState
              icon="clipboard-text-outline"
              title="No responses match"
              message="Choose a longer period or more stores. Responses appear once a rep submits a visit."
            />
          </Card>
        )}
      </>
    );
  }

  return (
    <>
      <PageHeader
        title="Forms"
        subtitle={
          form &&
          formatOption(`${form.title}, version ${version.formVersion}`, version)
        }
      >
        <FilterBar csvExport={csvExport ?? null} />
      </PageHeader>
      <QueryState query={query}>{renderForms}</QueryState>
    </>
  );
}
