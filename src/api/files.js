import { useMutation, useQuery } from '@tanstack/react-query';
import { useDeviceAdapters } from '../device/DeviceAdaptersContext';
import { callWithAccessToken } from './sessionTokens';
import { getApiUrl } from './transport';

/** @typedef {{ path: string, name: string, type: string }} ApiFile A route that returns a file. */

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const downloadApiFile = (fileCache, { path, name, type }) =>
  callWithAccessToken(accessToken =>
    fileCache.downloadFile({
      url: getApiUrl() + path,
      headers: { Authorization: `Bearer ${accessToken}` },
      name,
      type,
    }),
  );

/** Downloads an ApiFile for display; `data` is a LocalFile. */
export const useDownloadedFile = apiFile => {
  const { fileCache } = useDeviceAdapters();
  return useQuery({
    queryKey: ['files', apiFile.path],
    queryFn: () => downloadApiFile(fileCache, apiFile),
    staleTime: 'static',
  });
};

/** Downloads an ApiFile and opens the share sheet. */
export const useShareFile = () => {
  const { fileCache, shareSheet } = useDeviceAdapters();
  return useMutation({
    mutationFn: async apiFile =>
      shareSheet.shareFile(await downloadApiFile(fileCache, apiFile)),
  });
};
