import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../styles/theme';

// Each shape is drawn on a 100 by 100 grid and stands on y = 84.
const LABEL_COLOR = palette.surface;

const LabelLines = ({ x, y, main, dark }) => (
  <G>
    <Rect x={x} y={y} width={24} height={4} rx={2} fill={dark} />
    <Rect x={x} y={y + 8} width={15} height={3.5} rx={1.75} fill={main} />
  </G>
);

const Bottle = ({ main, dark }) => (
  <G>
    <Rect x={35} y={15} width={30} height={13} rx={3} fill={dark} />
    <Rect x={29} y={28} width={42} height={56} rx={9} fill={main} />
    <Rect x={29} y={45} width={42} height={25} fill={LABEL_COLOR} />
    <LabelLines x={37} y={52} main={main} dark={dark} />
  </G>
);

const Box = ({ main, dark }) => (
  <G>
    <Path d="M25 27 34 19H77L68 27Z" fill={LABEL_COLOR} />
    <Path d="M68 27 77 19V76L68 84Z" fill={dark} />
    <Rect x={25} y={27} width={43} height={57} rx={1.5} fill={main} />
    <Path d="M43 39H50V47H58V54H50V62H43V54H35V47H43Z" fill={LABEL_COLOR} />
    <Rect x={34} y={70} width={25} height={4} rx={2} fill={LABEL_COLOR} />
  </G>
);

const Tube = ({ main, dark }) => (
  <G>
    <Path d="M31 18H69L62 70H38Z" fill={LABEL_COLOR} />
    <Rect x={30} y={16} width={40} height={7} rx={1} fill={main} />
    <Path d="M33.5 37H66.5L63.8 57H36.2Z" fill={main} />
    <Rect x={42} y={45} width={16} height={4} rx={2} fill={LABEL_COLOR} />
    <Rect x={38} y={70} width={24} height={14} rx={3} fill={dark} />
  </G>
);

const Pump = ({ main, dark }) => (
  <G>
    <Rect x={38} y={14} width={29} height={7} rx={3} fill={dark} />
    <Rect x={46} y={20} width={8} height={13} fill={dark} />
    <Rect x={32} y={32} width={36} height={52} rx={10} fill={LABEL_COLOR} />
    <Rect x={32} y={50} width={36} height={21} fill={main} />
    <Circle cx={50} cy={60.5} r={5.5} fill={LABEL_COLOR} />
  </G>
);

const Jar = ({ main, dark }) => (
  <G>
    <Rect x={24} y={33} width={52} height={14} rx={4} fill={dark} />
    <Rect x={22} y={47} width={56} height={37} rx={10} fill={main} />
    <Rect x={32} y={54} width={36} height={22} rx={4} fill={LABEL_COLOR} />
    <LabelLines x={38} y={59} main={main} dark={dark} />
  </G>
);

const Dropper = ({ main, dark }) => (
  <G>
    <Rect x={44.5} y={12} width={11} height={20} rx={5.5} fill={dark} />
    <Rect x={40} y={29} width={20} height={11} rx={2} fill={dark} />
    <Rect x={33} y={40} width={34} height={44} rx={9} fill={main} />
    <Rect x={33} y={53} width={34} height={21} fill={LABEL_COLOR} />
    <Path
      d="M50 56C53 60 55 62.5 55 65.5A5 5 0 0 1 45 65.5C45 62.5 47 60 50 56Z"
      fill={dark}
    />
  </G>
);

const SHAPES = {
  bottle: Bottle,
  box: Box,
  tube: Tube,
  pump: Pump,
  jar: Jar,
  dropper: Dropper,
};

/** `colors` is a value of `illustrationColors`. */
const PackageShape = ({ form, colors }) => {
  const Shape = SHAPES[form];
  return <Shape main={colors.main} dark={colors.dark} />;
};

export default PackageShape;
