import { useTranslation } from 'react-i18next';
import { getPickListFile } from '../../../api/orderDocuments';
import Card from '../../../components/view/Card';
import ShareFileRow from './ShareFileRow';

const PickListCard = () => {
  const { t } = useTranslation();
  return (
    <Card padding="md">
      <ShareFileRow
        icon="format-list-checks"
        title={t('orderDocuments.pickList.title')}
        subtitle={t('orderDocuments.pickList.hint')}
        apiFile={getPickListFile(t('orderDocuments.pickList.fileName'))}
      />
    </Card>
  );
};

export default PickListCard;
