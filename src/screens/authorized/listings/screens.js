import ListingEditorScreen from './editor/ListingEditorScreen';
import ListingSelectionScreen from './selection/ListingSelectionScreen';

export default {
  ListingEditor: ListingEditorScreen,
  ListingSelection: ListingSelectionScreen,
};
