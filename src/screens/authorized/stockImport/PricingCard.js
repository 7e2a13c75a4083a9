import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/view/Card';
import LinkButton from '../../../components/view/LinkButton';
import SectionHeading from '../../../components/view/SectionHeading';
import { spacing } from '../../../styles/theme';
import PricingChips from './PricingChips';

const PricingCard = ({ pricing, onEdit }) => {
  const { t } = useTranslation();

  return (
    <Card gap="xs" style={styles.card}>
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

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});

export default PricingCard;
