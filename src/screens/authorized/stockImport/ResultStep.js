import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/view/ActionButton';
import Card from '../../../components/view/Card';
import EmptyState from '../../../components/view/EmptyState';
import LinkButton from '../../../components/view/LinkButton';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import useFormatters from '../../../hooks/useFormatters';
import OfferCounts from './OfferCounts';

const ResultStep = ({ result, remainingRows, onResume }) => {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const navigation = useNavigation();
  const counts = {
    new: result.new_count,
    update: result.update_count,
    draft: result.draft_count,
  };
  const savedCount = counts.new + counts.update + counts.draft;

  const withCount = count => ({ count, total: formatInteger(count) });

  return (
    <ScreenLayout
      title={t('stockImport.title')}
      footer={
        <ActionButton
          label={t('stockImport.result.openListings')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Selling' })}
        />
      }
    >
      <EmptyState
        icon={savedCount > 0 ? 'check-bold' : 'alert-circle'}
        tone={savedCount > 0 ? 'success' : 'warning'}
        title={t('stockImport.result.title', withCount(savedCount))}
        message={t('stockImport.result.message')}
      />
      <Card>
        <OfferCounts counts={counts} />
      </Card>
      {result.review_count > 0 && (
        <Notice
          icon="clock-outline"
          message={t(
            'stockImport.result.inReview',
            withCount(result.review_count),
          )}
        />
      )}
      {remainingRows.length > 0 && (
        <Notice
          tone="warning"
          message={t(
            'stockImport.result.remaining',
            withCount(remainingRows.length),
          )}
          action={
            <LinkButton
              label={t('stockImport.result.resume')}
              onPress={onResume}
            />
          }
        />
      )}
    </ScreenLayout>
  );
};

export default ResultStep;
