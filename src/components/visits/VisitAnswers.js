import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  listAnswerSections,
  listProblemSections,
} from '../../domain/answerSections';
import { TASK_ICONS } from '../../domain/labels';
import { labelPhotos } from '../../domain/photos';
import { selectOrganization } from '../../store/sessionSlice';
import { Icon } from '../base/Icon';
import { Button } from '../controls/Button';
import { CardRow } from '../layout/CardRow';
import { ListBody } from '../layout/ListBody';
import { ListRow } from '../layout/ListRow';
import { SectionTitle } from '../layout/SectionTitle';
import { PhotoGallery } from '../photos/PhotoGallery';
import { AnswerRow } from './AnswerRow';

const getItemKey = ({ section, row }) => `${section.id} ${row?.id}`;
const getItemType = ({ row }) => (row ? 'row' : 'section');

function listItems(sections, openSectionIds) {
  return sections.flatMap(section => {
    const isOpen = openSectionIds.includes(section.id);
    const rows = isOpen ? section.rows : [];
    return [
      { section, isOpen, isLast: !isOpen },
      ...rows.map(row => ({ section, row, isLast: row === rows.at(-1) })),
    ];
  });
}

/**
 * A screen's virtualized body: `header`, every photo, the answers of `visitDocument` in sections
 * that open on a tap, and `footer`. `photos` replaces the document's with those of a report.
 */
export function VisitAnswers({
  visitDocument,
  photos = visitDocument.photos,
  header,
  footer,
  ...refreshProps
}) {
  const { currency } = useSelector(selectOrganization);
  const [openSectionIds, setOpenSectionIds] = useState([]);
  const [isProblemsOnly, setIsProblemsOnly] = useState(false);
  const sections = useMemo(
    () => listAnswerSections(visitDocument, currency),
    [visitDocument, currency],
  );
  const problemSections = useMemo(
    () => listProblemSections(sections),
    [sections],
  );
  const hasProblems = problemSections.length > 0;
  const shownSections =
    isProblemsOnly && hasProblems ? problemSections : sections;
  const items = useMemo(
    () => listItems(shownSections, openSectionIds),
    [shownSections, openSectionIds],
  );
  const labelledPhotos = useMemo(
    () => labelPhotos(photos, visitDocument),
    [photos, visitDocument],
  );

  const toggleSection = sectionId =>
    setOpenSectionIds(ids =>
      ids.includes(sectionId)
        ? ids.filter(id => id !== sectionId)
        : [...ids, sectionId],
    );

  function toggleProblemsOnly() {
    setIsProblemsOnly(!isProblemsOnly);
    setOpenSectionIds(
      isProblemsOnly ? [] : problemSections.map(({ id }) => id),
    );
  }

  const problemsButton = hasProblems && (
    <Button
      variant="text"
      title={isProblemsOnly ? 'Show all answers' : 'Show problems only'}
      onPress={toggleProblemsOnly}
      style={styles.problemsButton}
    />
  );

  const renderItem = ({ item: { section, row, isOpen, isLast } }) => (
    <View style={isLast && styles.sectionEnd}>
      <CardRow isFirst={!row} isLast={isLast}>
        {row ? (
          <AnswerRow row={row} photos={labelledPhotos} />
        ) : (
          <ListRow
            icon={TASK_ICONS[section.type]}
            title={section.title}
            subtitle={section.summary}
            label={`${isOpen ? 'Hide' : 'Show'} ${section.title}: ${section.summary}`}
            trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
            onPress={() => toggleSection(section.id)}
          />
        )}
      </CardRow>
    </View>
  );

  return (
    <ListBody
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <View style={styles.cards}>
            {header}
            {photos.length > 0 && (
              <PhotoGallery title="Photos" photos={labelledPhotos} />
            )}
          </View>
          {items.length > 0 && (
            <SectionTitle isInList title="Answers" right={problemsButton} />
          )}
        </>
      }
      ListFooterComponent={<View style={styles.cards}>{footer}</View>}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  problemsButton: { flexShrink: 1, marginVertical: -6, paddingHorizontal: 0 },
  sectionEnd: { paddingBottom: 10 },
});
