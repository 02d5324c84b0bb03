import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getPhantomStockDownload } from '../../../api/phantomStock';
import {
  BottomSheet,
  Button,
  Text,
  useFileDownload,
} from '../../../components';
import { formatDateRange } from '../../../domain/periods';
import {
  describeCaseCounts,
  formatLostSales,
  UNGROUPED_STORES,
} from '../../../domain/phantomStock';
import { selectOrganization } from '../../../store/sessionSlice';
import { spacing } from '../../../theme';

function ExportButton({
  variant = 'secondary',
  title,
  extension,
  group,
  params,
}) {
  const [shareDownload, isDownloading] = useFileDownload(
    getPhantomStockDownload(params, extension, group),
  );
  return (
    <Button
      variant={variant}
      title={title}
      label={group ? `${title} for ${group.name}` : title}
      isLoading={isDownloading}
      onPress={shareDownload}
      style={styles.button}
    />
  );
}

function GroupExport({ group, params }) {
  const currency = useSelector(state => selectOrganization(state).currency);
  const fileProps = { group, params };
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="rowTitle">{group.name ?? UNGROUPED_STORES.name}</Text>
          <Text variant="caption">{describeCaseCounts(group)}</Text>
        </View>
        <Text variant="value">
          {formatLostSales(group.lostSales, currency)}
        </Text>
      </View>
      {group.id === null ? (
        <Text variant="caption">{UNGROUPED_STORES.hint}</Text>
      ) : (
        <View style={styles.buttons}>
          <ExportButton
            title="Printable page"
            extension="html"
            {...fileProps}
          />
          <ExportButton title="CSV" extension="csv" {...fileProps} />
        </View>
      )}
    </View>
  );
}

/** Shares the cases of `params` one store group at a time. */
export function ExportSheet({ groups, params, onClose }) {
  return (
    <BottomSheet isOpen title="Send to a buyer" onClose={onClose}>
      <Text variant="caption">
        A group’s files have only its cases of {formatDateRange(params)}. The
        page includes the photos.
      </Text>
      {groups.map(group => (
        <GroupExport key={group.id} group={group} params={params} />
      ))}
      <ExportButton
        variant="text"
        title="One CSV of all groups, for your own use"
        extension="csv"
        params={params}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
