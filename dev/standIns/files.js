import DeviceError from '../../src/device/DeviceError';

const openFileInput = mimeTypes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        uri: URL.createObjectURL(file),
        name: file.name,
        type: file.type,
        size: file.size,
        formDataPart: file,
      });
    };
    input.click();
  });

/** Set `window.isCameraDenied = true` to try a refused permission. */
export const filePicker = {
  pickDocument: openFileInput,
  pickPhoto: () => openFileInput(['image/jpeg']),
  takePhoto: async () => {
    if (window.isCameraDenied) {
      throw new DeviceError('permission_denied');
    }
    return openFileInput(['image/jpeg']);
  },
};

const objectUrls = [];

export const fileCache = {
  downloadFile: async ({ url, headers, name, type }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new DeviceError('failed', { status: response.status });
    }
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.push(uri);
    return { uri, name, type };
  },
  clearFiles: async () => objectUrls.splice(0).forEach(URL.revokeObjectURL),
};

export const shareSheet = {
  shareFile: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click(),
};
