import Svg, { G, Rect } from 'react-native-svg';
import { illustrationColors, palette } from '../../styles/theme';
import PackageShape from './PackageShape';

const PACKAGES = [
  { form: 'box', colors: illustrationColors.green },
  { form: 'tube', colors: illustrationColors.pink },
  { form: 'bottle', colors: illustrationColors.violet },
  { form: 'pump', colors: illustrationColors.blue },
];

/** A shelf of `packageCount` packages. It fills its parent's width. */
const ShelfIllustration = ({
  packageCount = PACKAGES.length,
  packageSpacing = 96,
  height,
}) => {
  const width = (packageCount - 1) * packageSpacing + 100;
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} 100`} aria-hidden>
      {PACKAGES.slice(0, packageCount).map((item, index) => (
        <G key={item.form} transform={`translate(${index * packageSpacing} 0)`}>
          <PackageShape {...item} />
        </G>
      ))}
      <Rect
        x={8}
        y={84}
        width={width - 16}
        height={7}
        rx={3.5}
        fill={palette.accentForeground}
      />
    </Svg>
  );
};

export default ShelfIllustration;
