import { showSuccessToast } from '../../../components/view/ToastHost';
import i18n from '../../../i18n';

/** Says which status the listing ended in, since publishing does not always make it active. */
const showSavedToast = ({ status, pause_reason: pauseReason }) =>
  showSuccessToast(
    pauseReason === 'product_review'
      ? i18n.t('listings.savedForReview')
      : i18n.t(`listings.saved.${status}`),
  );

export default showSavedToast;
