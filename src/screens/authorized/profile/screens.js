import AccountDeletionScreen from './AccountDeletionScreen';
import FileViewerScreen from './FileViewerScreen';
import IbanChangeCodeScreen from './IbanChangeCodeScreen';
import IbanChangeScreen from './IbanChangeScreen';
import ProfileScreen from './ProfileScreen';

export default {
  Profile: ProfileScreen,
  IbanChange: IbanChangeScreen,
  IbanChangeCode: IbanChangeCodeScreen,
  AccountDeletion: AccountDeletionScreen,
  FileViewer: FileViewerScreen,
};
