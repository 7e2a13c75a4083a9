import StockImportScreen from './StockImportScreen';

export default { StockImport: StockImportScreen };
