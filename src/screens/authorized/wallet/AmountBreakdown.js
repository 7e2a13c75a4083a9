import AmountRow from '../../../components/view/AmountRow';
import Column from '../../../components/view/Column';
import Divider from '../../../components/view/Divider';

/** `parts` is a list of `[label, amountKurus]` that add up to the total. Zeros are left out. */
const AmountBreakdown = ({ parts, totalLabel, totalKurus }) => (
  <Column gap="sm">
    {parts
      .filter(([, amountKurus]) => amountKurus !== 0)
      .map(([label, amountKurus]) => (
        <AmountRow key={label} label={label} amountKurus={amountKurus} />
      ))}
    <Divider />
    <AmountRow isTotal label={totalLabel} amountKurus={totalKurus} />
  </Column>
);

export default AmountBreakdown;
