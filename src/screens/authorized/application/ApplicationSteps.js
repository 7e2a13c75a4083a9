import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import ListRow from '../../../components/view/ListRow';
import useFormatters from '../../../hooks/useFormatters';

/** The progress of a pending application. */
const ApplicationSteps = ({ submittedAt }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card gap="sm">
      <ListRow
        leading={<IconTile name="check" tone="success" />}
        title={t('application.steps.received')}
        subtitle={formatDate(submittedAt, 'dayAndTime')}
      />
      <ListRow
        leading={<IconTile name="file-search" />}
        title={t('application.steps.review')}
        subtitle={t('application.steps.reviewHint')}
      />
      <ListRow
        leading={<IconTile name="store" tone="neutral" />}
        title={t('application.steps.trade')}
        titleColor="foregroundMuted"
        subtitle={t('application.steps.tradeHint')}
      />
    </Card>
  );
};

export default ApplicationSteps;
