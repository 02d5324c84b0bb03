import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  ListRow,
  PhotoStrip,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import { labelPhotos } from '../../../domain/photos';
import { spacing } from '../../../theme';
import { describeMissionVisit } from '../../../domain/missions';

/** A rep's newest answer to a mission, which opens its Visit Report. */
export function MissionResult({ result }) {
  const navigation = useNavigation();
  const { visit, done, note, photos } = result;
  return (
    <>
      <SectionTitle title={done ? 'Result' : 'Last attempt'} />
      <RowGroup>
        <ListRow
          leading={
            <Icon
              name={done ? 'check-circle' : 'alert'}
              size={28}
              color={done ? 'success' : 'warning'}
            />
          }
          title={done ? 'Completed' : 'Not done'}
          subtitle={describeMissionVisit(visit)}
          onPress={() =>
            navigation.navigate('VisitReport', { visitId: visit.id })
          }
        />
        {(note !== '' || photos.length > 0) && (
          <View style={styles.details}>
            {note !== '' && (
              <View>
                <Text variant="caption">{done ? 'Rep’s note' : 'Why not'}</Text>
                <Text>{note}</Text>
              </View>
            )}
            {photos.length > 0 && <PhotoStrip photos={labelPhotos(photos)} />}
          </View>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.md, padding: 14 } });
