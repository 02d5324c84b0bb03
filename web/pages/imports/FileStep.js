import { getTemplateDownload } from '../../../src/api/imports';
import { IMPORT_KINDS } from '../../../src/domain/importKinds';
import {
  Button,
  Card,
  Chip,
  SegmentedControl,
  useDownload,
  useUrlParams,
} from '../../components';
import { DropZone } from './DropZone';
import { ImportHistory } from './ImportHistory';
import styles from './imports.module.css';

const KIND_OPTIONS = Object.entries(IMPORT_KINDS).map(([value, { label }]) => ({
  value,
  label,
}));

function ColumnChips({ title, labels = [], tone }) {
  return (
    labels.length > 0 && (
      <div className={styles.columnChips}>
        <span className="secondary">{title}</span>
        <div className={styles.chips}>
          {labels.map(label => (
            <Chip key={label} label={label} tone={tone} />
          ))}
        </div>
      </div>
    )
  );
}

/** Explains the columns of `kind`, takes its file, and lists the earlier imports. */
export function FileStep({ kind, uploadFile }) {
  const [, updateParams] = useUrlParams();
  const [download, isDownloading] = useDownload();
  const definition = IMPORT_KINDS[kind];

  return (
    <>
      <Card
        actions={
          <>
            <SegmentedControl
              label="What the file holds"
              options={KIND_OPTIONS}
              value={kind}
              onChange={value =>
                updateParams({ kind: value }, { replace: true })
              }
            />
            <Button
              icon="tray-arrow-down"
              isBusy={isDownloading}
              onClick={() => download(getTemplateDownload(kind))}
            >
              Get the template
            </Button>
          </>
        }
      >
        <div className={styles.fileStep}>
          <DropZone
            title={`Drop a file of ${kind} here`}
            onFile={file =>
              uploadFile({ name: file.name, size: file.size, uploadPart: file })
            }
          />
          <div className={styles.stack}>
            <div>
              <h2 className={styles.heading}>{definition.summary}</h2>
              <p className="secondary">{definition.rule}</p>
            </div>
            <ColumnChips
              title="Required"
              labels={definition.requiredColumns}
              tone="info"
            />
            <ColumnChips
              title="At least one of"
              labels={definition.alternativeColumns}
              tone="info"
            />
            <ColumnChips title="Optional" labels={definition.optionalColumns} />
            <p className="secondary">
              Use the file as you received it. Its columns can have other names
              and any order.
            </p>
          </div>
        </div>
      </Card>
      <ImportHistory />
    </>
  );
}
