import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Column from '../../../components/view/Column';
import LinkButton from '../../../components/view/LinkButton';
import Row from '../../../components/view/Row';
import Typography from '../../../components/view/Typography';
import { palette, spacing } from '../../../styles/theme';

/** The result count of `page`, and the sort button. */
const ResultSummary = ({ page, isOutdated, sort, onPressSort }) => {
  const { t } = useTranslation();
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
        onPress={onPressSort}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  // The button's touch area overlaps the list's own spacing.
  summary: { marginVertical: -spacing.md },
});

export default ResultSummary;
