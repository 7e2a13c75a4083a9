import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsFollowed } from '../../../api/stockAlerts';
import IconButton from '../../../components/view/IconButton';
import LinkButton from '../../../components/view/LinkButton';
import FollowSheet from './FollowSheet';

/** A bell that shows whether `product` is followed, and opens its FollowSheet. */
const FollowButton = ({ product, hasLabel }) => {
  const { t } = useTranslation();
  const isFollowed = useIsFollowed()(product.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ButtonComponent = hasLabel ? LinkButton : IconButton;

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  };

  return (
    <>
      <ButtonComponent
        icon={isFollowed ? 'bell-check' : 'bell-plus-outline'}
        color={isFollowed ? 'statusSuccess' : 'accentForeground'}
        label={
          isFollowed ? t('stockAlerts.following') : t('stockAlerts.follow')
        }
        onPress={openSheet}
      />
      {isSheetOpen && (
        <FollowSheet
          products={[product]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default FollowButton;
