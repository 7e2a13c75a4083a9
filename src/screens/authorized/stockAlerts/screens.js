import StockAlertsScreen from './StockAlertsScreen';

export default { StockAlerts: StockAlertsScreen };
