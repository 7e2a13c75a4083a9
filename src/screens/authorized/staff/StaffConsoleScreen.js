import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueCountsQuery } from '../../../api/staff/queues';
import IconButton from '../../../components/view/IconButton';
import Row from '../../../components/view/Row';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SegmentedTabs from '../../../components/view/SegmentedTabs';
import SupportInbox from '../support/SupportInbox';
import ApplicationQueue from './applications/ApplicationQueue';
import IbanQueue from './applications/IbanQueue';
import DisputeQueue from './disputes/DisputeQueue';
import ProductQueue from './products/ProductQueue';
import TransferQueue from './transfers/TransferQueue';

// The keys are those of GET /staff/counts.
const QUEUES = {
  applications: ApplicationQueue,
  disputes: DisputeQueue,
  support: SupportInbox,
  transfers: TransferQueue,
  iban_changes: IbanQueue,
  products: ProductQueue,
};

const StaffConsoleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [activeQueueName, setActiveQueueName] = useState('applications');
  const counts = useQueueCountsQuery().data;
  const ActiveQueue = QUEUES[activeQueueName];

  const tabs = Object.keys(QUEUES).map(queueName => {
    const title = t(`staff.tabs.${queueName}`);
    const count = counts?.[queueName];
    return { value: queueName, label: count ? `${title} ${count}` : title };
  });

  return (
    <ScreenLayout
      title={t('staff.title')}
      isScrollable={false}
      headerAction={
        <Row gap="none">
          <IconButton
            icon="magnify"
            label={t('staff.lookup.title')}
            onPress={() => navigation.navigate('StaffLookup')}
          />
          <IconButton
            icon="account-circle-outline"
            label={t('staff.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </Row>
      }
      subheader={
        <SegmentedTabs
          options={tabs}
          value={activeQueueName}
          onChange={setActiveQueueName}
        />
      }
    >
      <ActiveQueue />
    </ScreenLayout>
  );
};

export default StaffConsoleScreen;
