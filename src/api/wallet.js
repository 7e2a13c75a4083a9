import { useQuery } from '@tanstack/react-query';
import { XLSX_TYPE } from './files';
import httpClient from './httpClient';
import { PERSISTED, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']['Wallet']} Wallet */
/** @typedef {import('./schema').components['schemas']['Statement']} Statement */

const fetchWalletPage = async ({ pageParam: cursor, signal }) => {
  if (cursor) {
    return httpClient.get('/wallet/payouts', { cursor }, { signal });
  }
  const { payouts, ...wallet } = await httpClient.get('/wallet', undefined, {
    signal,
  });
  return { ...payouts, wallet };
};

/** Returns the Wallet's balances, and the paged query of its payouts. */
export const useWallet = () => {
  const query = usePagedQuery({
    queryKey: ['wallet', 'overview'],
    queryFn: fetchWalletPage,
    meta: PERSISTED,
  });
  return { wallet: query.data?.pages[0].wallet, query };
};

const getStatementPath = month => {
  const [year, monthNumber] = month.split('-').map(Number);
  return `/wallet/statements/${year}/${monthNumber}`;
};

/** `month` is the ISO date of a month's first day. `data` is a Statement. */
export const useStatementQuery = month =>
  useQuery({
    queryKey: ['wallet', 'statement', month],
    queryFn: ({ signal }) =>
      httpClient.get(getStatementPath(month), undefined, { signal }),
    meta: PERSISTED,
  });

/** @returns {import('./files').ApiFile} */
export const getStatementFile = (month, name) => ({
  path: `${getStatementPath(month)}/workbook`,
  name,
  type: XLSX_TYPE,
});
