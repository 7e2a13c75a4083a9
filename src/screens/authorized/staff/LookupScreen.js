import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '../../../components/form/SearchField';
import ScreenLayout from '../../../components/view/ScreenLayout';
import SegmentedTabs from '../../../components/view/SegmentedTabs';
import MemberMatches from './members/MemberMatches';
import ProductMatches from './products/ProductMatches';

const MATCH_LISTS = { members: MemberMatches, products: ProductMatches };

/** Finds any member or product. `params.query` is the initial search text. */
const LookupScreen = ({ route }) => {
  const { t } = useTranslation();
  const initialText = route.params?.query ?? '';
  const [searchText, setSearchText] = useState(initialText);
  const [activeListName, setActiveListName] = useState('members');
  const MatchList = MATCH_LISTS[activeListName];

  const tabs = Object.keys(MATCH_LISTS).map(listName => ({
    value: listName,
    label: t(`staff.lookup.tabs.${listName}`),
  }));

  return (
    <ScreenLayout
      isScrollable={false}
      headerContent={
        <SearchField
          placeholder={t(`staff.lookup.placeholders.${activeListName}`)}
          defaultValue={initialText}
          onSearch={setSearchText}
          autoFocus={initialText === ''}
        />
      }
      subheader={
        <SegmentedTabs
          options={tabs}
          value={activeListName}
          onChange={setActiveListName}
        />
      }
    >
      <MatchList searchText={searchText} />
    </ScreenLayout>
  );
};

export default LookupScreen;
