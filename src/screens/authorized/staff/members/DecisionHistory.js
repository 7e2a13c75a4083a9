import { useTranslation } from 'react-i18next';
import IconTile from '../../../../components/icons/IconTile';
import Card from '../../../../components/view/Card';
import Column from '../../../../components/view/Column';
import LinkButton from '../../../../components/view/LinkButton';
import QueryContent from '../../../../components/view/QueryContent';
import Row from '../../../../components/view/Row';
import SectionHeading from '../../../../components/view/SectionHeading';
import Typography from '../../../../components/view/Typography';
import useFormatters from '../../../../hooks/useFormatters';
import useProductFields from '../products/useProductFields';
import usePharmacyFields from './usePharmacyFields';

const APPROVAL = { name: 'check', tone: 'success' };
const REJECTION = { name: 'close', tone: 'error' };
const REFUND = { name: 'cash-refund', tone: 'info' };
const CORRECTION = { name: 'pencil', tone: 'info' };

const ACTION_ICONS = {
  approve_application: APPROVAL,
  reject_application: REJECTION,
  approve_iban: APPROVAL,
  reject_iban: REJECTION,
  verify_phone: { name: 'phone-check', tone: 'success' },
  unverify_phone: { name: 'phone-remove', tone: 'neutral' },
  correct_pharmacy: CORRECTION,
  suspend_member: { name: 'pause', tone: 'error' },
  reinstate_member: { name: 'play', tone: 'success' },
  approve_product: APPROVAL,
  correct_product: CORRECTION,
  restrict_product: { name: 'cancel', tone: 'error' },
  refund_dispute: REFUND,
  partially_refund_dispute: REFUND,
  release_dispute: { name: 'cash-check', tone: 'success' },
  retry_transfer: { name: 'refresh', tone: 'info' },
};

const DecisionRow = ({ decision }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const productFields = useProductFields();
  const pharmacyFields = usePharmacyFields();
  const { action, created_at: createdAt } = decision;
  const fields = action === 'correct_pharmacy' ? pharmacyFields : productFields;
  const title = [t(`staff.history.actions.${action}`), decision.subject_label]
    .filter(Boolean)
    .join(' · ');
  const time = `${formatDate(createdAt, 'dayAndYear')} ${formatDate(createdAt, 'time')}`;

  const renderChange = ([name, values]) => {
    const { label, formatValue } = fields[name];
    return (
      <Typography
        key={name}
      >{`${label}: ${values.map(value => formatValue(value)).join(' → ')}`}</Typography>
    );
  };

  return (
    <Row gap="md" align="flex-start">
      <IconTile size={32} {...ACTION_ICONS[action]} />
      <Column fill>
        <Typography variant="bodyStrong">{title}</Typography>
        {decision.reason !== null && <Typography>{decision.reason}</Typography>}
        {Object.entries(decision.changes).map(renderChange)}
        <Typography variant="caption" color="foregroundMuted">
          {[time, decision.staff_email].filter(Boolean).join(' · ')}
        </Typography>
      </Column>
    </Row>
  );
};

/** `query` is the result of useDecisionHistoryQuery. */
const DecisionHistory = ({ query }) => {
  const { t } = useTranslation();

  const renderPages = ({ pages }) => {
    const decisions = pages.flatMap(page => page.items);
    return (
      <Card gap="lg">
        {decisions.map(decision => (
          <DecisionRow key={decision.id} decision={decision} />
        ))}
        {decisions.length === 0 && (
          <Typography color="foregroundMuted">
            {t('staff.history.empty')}
          </Typography>
        )}
        {query.hasNextPage && (
          <LinkButton
            requiresNetwork
            label={
              query.isFetchNextPageError
                ? t('common.retry')
                : t('staff.history.showOlder')
            }
            disabled={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </Card>
    );
  };

  return (
    <>
      <SectionHeading title={t('staff.history.title')} />
      <QueryContent query={query} placeholderShape="list">
        {renderPages}
      </QueryContent>
    </>
  );
};

export default DecisionHistory;
