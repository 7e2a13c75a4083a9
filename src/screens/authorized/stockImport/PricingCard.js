import { useTranslation } from 'react-i18next';
import Card from '../../../components/view/Card';
import LinkButton from '../../../components/view/LinkButton';
import SectionHeading from '../../../components/view/SectionHeading';
import PricingChips from './PricingChips';

const PricingCard = ({ pricing, onEdit }) => {
  const { t } = useTranslation();

  return (
    <Card gap="xs">
      <SectionHeading
        title={t('stockImport.pricing.title')}
        action={
          <LinkButton label={t('stockImport.pricing.edit')} onPress={onEdit} />
        }
      />
      <PricingChips pricing={pricing} />
    </Card>
  );
};

export default PricingCard;
