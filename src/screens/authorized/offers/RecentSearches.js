import { useTranslation } from 'react-i18next';
import Column from '../../../components/view/Column';
import FilterChip from '../../../components/view/FilterChip';
import HorizontalScroller from '../../../components/view/HorizontalScroller';
import LinkButton from '../../../components/view/LinkButton';
import SectionHeading from '../../../components/view/SectionHeading';

const RecentSearches = ({ texts, onSelect, onClear }) => {
  const { t } = useTranslation();
  return (
    <Column>
      <SectionHeading
        title={t('search.recent.title')}
        action={
          <LinkButton label={t('search.recent.clear')} onPress={onClear} />
        }
      />
      <HorizontalScroller>
        {texts.map(text => (
          <FilterChip
            key={text}
            icon="history"
            label={text}
            onPress={() => onSelect(text)}
          />
        ))}
      </HorizontalScroller>
    </Column>
  );
};

export default RecentSearches;
