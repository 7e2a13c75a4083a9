import StatementScreen from './StatementScreen';
import WalletScreen from './WalletScreen';

export default { Wallet: WalletScreen, Statement: StatementScreen };
