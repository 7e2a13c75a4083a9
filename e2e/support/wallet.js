const { openTab, pressButton } = require('./fixtures');

const openWallet = async (page, language = 'tr') => {
  await openTab(page, language === 'tr' ? 'Satış' : 'Selling');
  await pressButton(page, language === 'tr' ? /^Cüzdan/ : /^Wallet/);
};

module.exports = { openWallet };
