import { showToast } from '../overlays/ToastHost';

/** Tells the user that a write to the phone's database failed with `error`. */
export function showSaveFailure(error) {
  console.warn('A write to the database failed.', error);
  showToast({
    tone: 'danger',
    title: 'That wasn’t saved',
    message: 'Free up storage on this phone and try again.',
  });
}
