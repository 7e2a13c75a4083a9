import { memo } from 'react';
import Svg, { Ellipse, Rect } from 'react-native-svg';
import { illustrationColors } from '../../styles/theme';
import PackageShape from './PackageShape';

const CATEGORY_STYLES = {
  supplements: { colors: illustrationColors.orange, defaultForm: 'bottle' },
  skin_care: { colors: illustrationColors.pink, defaultForm: 'tube' },
  hair_care: { colors: illustrationColors.yellow, defaultForm: 'pump' },
  mother_and_baby: { colors: illustrationColors.blue, defaultForm: 'pump' },
  oral_care: { colors: illustrationColors.green, defaultForm: 'tube' },
  personal_care: { colors: illustrationColors.teal, defaultForm: 'jar' },
  medical_supplies: { colors: illustrationColors.violet, defaultForm: 'box' },
};

export const PRODUCT_CATEGORIES = Object.keys(CATEGORY_STYLES);

const PackageIllustration = ({ category, form, size = 76 }) => {
  const { colors, defaultForm } = CATEGORY_STYLES[category];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={15} fill={colors.tint} />
      <Ellipse
        cx={50}
        cy={85}
        rx={26}
        ry={3}
        fill={colors.dark}
        opacity={0.12}
      />
      <PackageShape form={form ?? defaultForm} colors={colors} />
    </Svg>
  );
};

export default memo(PackageIllustration);
