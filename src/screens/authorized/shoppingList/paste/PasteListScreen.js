import { useState } from 'react';
import { useMatchPastedText } from '../../../../api/shoppingList';
import DiscardGuard from '../../../../components/modals/DiscardGuard';
import MatchReview from './MatchReview';
import PasteForm from './PasteForm';

/** Takes the text, then reviews its matches. Returning to the text keeps it. */
const PasteListScreen = () => {
  const [text, setText] = useState('');
  const matchText = useMatchPastedText();

  return (
    <>
      {matchText.data ? (
        <MatchReview matches={matchText.data} onEditText={matchText.reset} />
      ) : (
        <PasteForm text={text} onChangeText={setText} matchText={matchText} />
      )}
      <DiscardGuard hasUnsavedInput={text.trim() !== ''} />
    </>
  );
};

export default PasteListScreen;
