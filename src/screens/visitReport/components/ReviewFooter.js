import { StyleSheet, View } from 'react-native';
import { useReviewVisitMutation } from '../../../api/review';
import { Button, Footer, showToast } from '../../../components';
import { formatDateTime } from '../../../domain/formatting';
import { spacing } from '../../../theme';

/** Marks the submitted `visit` as reviewed or undoes that, or starts its rejection with `onReject`. */
export function ReviewFooter({ visit, onReject }) {
  const [reviewVisit, { isLoading }] = useReviewVisitMutation();
  const { id, submissionRevision, reviewedAt, reviewerName } = visit;

  async function toggleReview() {
    const { error } = await reviewVisit({
      visitId: id,
      submissionRevision,
      isReviewed: !reviewedAt,
    });
    if (error) {
      showToast({
        tone: 'danger',
        title: 'Couldn’t save the review',
        message: error.message,
      });
    }
  }

  return (
    <Footer
      hint={
        reviewedAt &&
        `Reviewed by ${reviewerName} · ${formatDateTime(reviewedAt)}`
      }
    >
      <View style={styles.buttons}>
        <Button variant="dangerText" title="Reject visit" onPress={onReject} />
        <Button
          variant={reviewedAt ? 'secondary' : 'primary'}
          title={reviewedAt ? 'Undo review' : 'Mark reviewed'}
          isLoading={isLoading}
          onPress={toggleReview}
          style={styles.mainButton}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  mainButton: { flexGrow: 1 },
});
