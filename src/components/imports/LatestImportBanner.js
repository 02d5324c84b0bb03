import { useNavigation } from '@react-navigation/native';
import { useLatestImportQuery } from '../../api/imports';
import { describeImportRecord } from '../../domain/importResults';
import { Banner } from '../display/Banner';

/** The progress or outcome of the newest import of `kind`, which opens it. Nothing without one. */
export function LatestImportBanner({ kind }) {
  const navigation = useNavigation();
  const record = useLatestImportQuery(kind).currentData;
  return record ? (
    <Banner
      {...describeImportRecord(record)}
      onPress={() =>
        navigation.navigate('ImportResult', { importId: record.id })
      }
    />
  ) : null;
}
