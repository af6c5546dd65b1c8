import { showToast } from '../../services/toast';

/** Tells the player that a change to the queue could not be written to the phone's storage. */
export function reportSaveFailure() {
  showToast({
    title: 'That wasn’t saved',
    message: 'Your phone may be out of space. Free some up and try again.',
    tone: 'danger',
    icon: 'error',
  });
}
