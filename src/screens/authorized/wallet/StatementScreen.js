import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFile } from '../../../api/files';
import { getStatementFile, useStatementQuery } from '../../../api/wallet';
import ActionButton from '../../../components/view/ActionButton';
import EmptyState from '../../../components/view/EmptyState';
import QueryContent from '../../../components/view/QueryContent';
import ScreenLayout from '../../../components/view/ScreenLayout';
import Typography from '../../../components/view/Typography';
import MonthSwitcher, { getCurrentMonth, shiftMonth } from './MonthSwitcher';
import StatementSectionCard, { SECTION_NAMES } from './StatementSectionCard';

const YEAR_AND_MONTH_LENGTH = 'YYYY-MM'.length;

const StatementScreen = () => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getCurrentMonth);
  const query = useStatementQuery(month);
  const shareFile = useShareFile();
  const hasEntries = SECTION_NAMES.some(
    name => query.data?.[name].entry_count > 0,
  );

  const handleShare = () => {
    const fileName = t('statements.fileName', {
      month: month.slice(0, YEAR_AND_MONTH_LENGTH),
    });
    shareFile.mutate(getStatementFile(month, fileName));
  };

  return (
    <ScreenLayout
      title={t('statements.title')}
      onRefresh={query.refetch}
      subheader={
        <MonthSwitcher
          month={month}
          firstMonth={query.data?.first_month}
          onChange={setMonth}
        />
      }
      footer={
        hasEntries && (
          <ActionButton
            requiresNetwork
            icon="file-table-outline"
            label={t('statements.share')}
            isLoading={shareFile.isPending}
            onPress={handleShare}
          />
        )
      }
    >
      <QueryContent query={query}>
        {statement =>
          hasEntries ? (
            <>
              {SECTION_NAMES.map(name => (
                <StatementSectionCard
                  key={name}
                  name={name}
                  totals={statement[name]}
                />
              ))}
              <Typography variant="caption" color="foregroundMuted">
                {t('statements.basis')}
              </Typography>
            </>
          ) : (
            <EmptyState
              icon="file-table"
              title={t('statements.empty.title')}
              message={t('statements.empty.message')}
              actionLabel={t('statements.empty.action')}
              onAction={
                month > statement.first_month
                  ? () => setMonth(shiftMonth(month, -1))
                  : undefined
              }
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
};

export default StatementScreen;
