import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import OptionSheet from '../../../components/modals/OptionSheet';
import Column from '../../../components/view/Column';
import LinkButton from '../../../components/view/LinkButton';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import { palette, spacing } from '../../../styles/theme';

const SORTS = ['relevance', 'price', 'discount', 'expiry', 'newest'];

/** The result count of `page`, and the sort button. */
const ResultSummary = ({ page, isOutdated, sort, onChangeSort }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = page.result_count;
  const countText = page.is_count_capped
    ? t('search.cappedResultCount', { maxCount: count })
    : t('search.resultCount', { count });

  return (
    <Row style={styles.summary}>
      <Column fill align="flex-start">
        {isOutdated ? (
          <ActivityIndicator
            color={palette.accent}
            aria-label={t('common.loading')}
          />
        ) : (
          <Typography color="foregroundMuted" aria-live="polite">
            {page.is_corrected
              ? t('search.correctedResults', { countText })
              : countText}
          </Typography>
        )}
      </Column>
      <LinkButton
        icon="swap-vertical"
        label={t(`search.sorts.${sort}`)}
        accessibilityHint={t('search.sortTitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('search.sortTitle')}
          options={SORTS.map(value => ({
            value,
            label: t(`search.sorts.${value}`),
          }))}
          value={sort}
          onSelect={onChangeSort}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  // The button's touch area overlaps the list's own spacing.
  summary: { marginVertical: -spacing.md },
});

export default ResultSummary;
