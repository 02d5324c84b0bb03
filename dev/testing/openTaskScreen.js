import { buildVisitDocument } from './records';
import { pressButton, renderRoute } from './renderRoute';

/**
 * Opens the task called `title` of a started visit that has the lists in `snapshot` and holds
 * `answers`. `previousAnswers` adds an earlier submitted visit to the same store.
 */
export async function openTaskScreen(
  title,
  { snapshot, answers, previousAnswers },
) {
  const visits = [
    { status: 'in_progress', document: buildVisitDocument(snapshot, answers) },
  ];
  if (previousAnswers) {
    visits.push({
      status: 'synced',
      date: '2027-01-05',
      document: buildVisitDocument(snapshot, previousAnswers),
    });
  }
  const phone = await renderRoute({ visits });
  await pressButton(/^Continue visit/);
  await pressButton(new RegExp(`^${title}, `));
  return { ...phone, visitId: phone.visit.id };
}
