/** The wording of an import's previewed rows, counts and history entry. */

import { sumValues } from './collections';
import {
  formatCount,
  formatDate,
  formatDateTime,
  formatMoney,
  formatNumber,
} from './formatting';
import { IMPORT_KINDS } from './importKinds';
import { MISSION_RULE_LABELS } from './labels';

const DATE_FIELDS = ['date', 'periodEnd'];

export const IMPORT_STATUS_LABELS = {
  running: { label: 'Importing', tone: 'info', icon: 'progress-clock' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

export function countValidRows({ createdCount, updatedCount }) {
  return createdCount + updatedCount;
}

/** Formats the valid rows of `result`: "50 stores", "1,590 rows". */
export function formatImportedCount(kind, result) {
  return formatCount(countValidRows(result), IMPORT_KINDS[kind].noun);
}

/** Returns disjoint counts. The API's updatedCount includes unchangedCount. */
export function listImportCounts(result) {
  const { createdCount, updatedCount, unchangedCount, skippedCount } = result;
  return [
    { label: 'New', count: createdCount, color: 'success' },
    { label: 'Updated', count: updatedCount - unchangedCount, color: 'info' },
    { label: 'Unchanged', count: unchangedCount, color: 'text' },
    { label: 'Skipped', count: skippedCount, color: 'warning' },
  ];
}

/** Formats the total of `missionCounts`: "42 new missions", "No new missions". */
export function formatNewMissions(missionCounts) {
  const count = sumValues(Object.values(missionCounts));
  return count > 0 ? formatCount(count, 'new mission') : 'No new missions';
}

/** Returns the `label`, `tone` and `count` of each mission rule. */
export function listMissionCounts(missionCounts) {
  return Object.entries(MISSION_RULE_LABELS).map(([rule, labels]) => ({
    ...labels,
    count: missionCounts[rule] ?? 0,
  }));
}

/** Summarizes a result in a line: "1,590 rows · 42 new missions", "3 new · 1 updated". */
export function summarizeImportResult(kind, result) {
  if (result.missionCounts) {
    const missionText = formatNewMissions(result.missionCounts).toLowerCase();
    return `${formatImportedCount(kind, result)} · ${missionText}`;
  }
  const parts = listImportCounts({ ...result, skippedCount: 0 })
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${formatNumber(count)} ${label.toLowerCase()}`);
  return parts.join(' · ') || 'No rows imported';
}

/** Returns "3 skipped", or null when `result` is null or skipped no row. */
export function formatSkippedCount(result) {
  return result?.skippedCount
    ? `${formatNumber(result.skippedCount)} skipped`
    : null;
}

/** Says who started the import of `record`, and when. */
export function describeImportOrigin({ userName, createdAt }) {
  return `${userName ?? 'Command line'} · ${formatDateTime(createdAt)}`;
}

/** Returns the Banner props of a started import. */
export function describeImportRecord(record) {
  const { fileName, kind, result, status } = record;
  if (status === 'running') {
    return {
      icon: 'file-clock-outline',
      title: `Importing ${fileName}`,
      message: `${record.progressPct}% done`,
      trailing: 'View',
    };
  }
  if (status === 'failed') {
    return {
      tone: 'danger',
      icon: 'file-alert-outline',
      title: `${fileName} wasn’t imported`,
      trailing: 'See why',
    };
  }
  return {
    icon: 'file-check-outline',
    title: `${fileName} imported`,
    message: summarizeImportResult(kind, result),
    trailing: formatSkippedCount(result) ?? 'View',
  };
}

/** Locates a skipped row's cause: "Row 7 · Price: “free”". */
export function describeSkippedCell({ rowNumber, column, value }) {
  const cellText = [column, value && `“${value}”`].filter(Boolean).join(': ');
  return [`Row ${rowNumber}`, cellText].filter(Boolean).join(' · ');
}

export function formatParsedValue(field, value, currency) {
  if (field === 'suggestedPrice') {
    return formatMoney(value, currency);
  }
  if (DATE_FIELDS.includes(field)) {
    return formatDate(value);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return typeof value === 'number' ? formatNumber(value) : value;
}

/** Returns the `title`, if its kind has one, and the other given `values` of a previewed row. */
export function describeParsedRow(row, { kind, fields }, currency) {
  const titleField = IMPORT_KINDS[kind].titleFields.find(field => row[field]);
  return {
    title: row[titleField],
    values: fields
      .filter(({ field }) => field !== titleField && row[field] !== null)
      .map(({ field, label }) => ({
        label,
        text: formatParsedValue(field, row[field], currency),
      })),
  };
}

/** Explains a preview's `result` that has no valid row. */
export function describeNoValidRows({ skippedCount }) {
  return skippedCount > 0
    ? 'Check the reasons below, and that the columns are right.'
    : 'The file has no rows below its headers.';
}

/** Explains an import that failed or never started. */
export function describeImportFailure({ errorMessage }) {
  return (
    errorMessage ??
    'The import didn’t start, because the server couldn’t be reached.'
  );
}
