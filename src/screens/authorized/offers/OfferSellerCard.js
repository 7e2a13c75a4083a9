import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Card from '../../../components/view/Card';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';
import LinkButton from '../../../components/view/LinkButton';
import Monogram from '../../../components/view/Monogram';
import Row from '../../../components/view/Row';
import Touchable from '../../../components/view/Touchable';
import Typography from '../../../components/view/Typography';
import { spacing } from '../../../styles/theme';
import SellerIdentity from './SellerIdentity';

/** Links to the seller's page, and to the product's other offers. */
const OfferSellerCard = ({ seller, competingOfferCount, onCompare }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding="none">
      <View style={styles.content}>
        <Touchable
          onPress={() =>
            navigation.navigate('SellerPage', { pharmacyId: seller.id })
          }
        >
          <Row gap="md" style={styles.seller}>
            <Monogram name={seller.name} />
            <SellerIdentity seller={seller} />
            <Icon name="chevron-right" size={22} color="accentForeground" />
          </Row>
        </Touchable>
        {competingOfferCount > 0 && (
          <>
            <Divider />
            <Row>
              <Column fill>
                <Typography>
                  {t('offers.comparison.count', { count: competingOfferCount })}
                </Typography>
              </Column>
              <LinkButton
                label={t('offers.comparison.open')}
                onPress={onCompare}
              />
            </Row>
          </>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  seller: { paddingVertical: spacing.md },
});

export default OfferSellerCard;
