import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import ListRow from '../../../components/view/ListRow';
import AmountBreakdown from './AmountBreakdown';
import VatTable from './VatTable';

// `signs` says which of the section's amounts add to its total, and which subtract from it.
const SECTIONS = {
  sales: {
    icon: 'storefront',
    tone: 'success',
    signs: { goods: 1, refunded_goods: -1, commission: -1, withholding: -1 },
  },
  purchases: { icon: 'cart', tone: 'info', signs: { goods: 1, shipping: 1 } },
  refunds: {
    icon: 'credit-card-refund',
    tone: 'delivered',
    signs: { goods: 1, shipping: 1, overpayment: 1 },
  },
};

export const SECTION_NAMES = Object.keys(SECTIONS);

const StatementSectionCard = ({ name, totals }) => {
  const { t } = useTranslation();
  const { icon, tone, signs } = SECTIONS[name];
  const hasEntries = totals.entry_count > 0;

  return (
    <Card>
      <ListRow
        leading={<IconTile name={icon} tone={tone} size={40} />}
        title={t(`statements.section.${name}`)}
        subtitle={
          hasEntries
            ? t('statements.entryCount', { count: totals.entry_count })
            : t('statements.noEntries')
        }
      />
      {hasEntries && (
        <AmountBreakdown
          parts={Object.entries(signs).map(([amountName, sign]) => [
            t(`statements.amount.${amountName}`),
            sign * totals[`${amountName}_kurus`],
          ])}
          totalLabel={t(`statements.total.${name}`)}
          totalKurus={totals.total_kurus}
        />
      )}
      {totals.vat_totals.length > 0 && (
        <VatTable vatTotals={totals.vat_totals} />
      )}
    </Card>
  );
};

export default StatementSectionCard;
