import { createContext, useContext } from 'react';

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} name
 * @property {string} type MIME type.
 * @property {number} [size] In bytes; set by the pickers.
 * @property {*} [formDataPart] The value for `FormData.append`; set by the pickers.
 */

/**
 * Everything that the app needs from the phone. A picker resolves to null when the member cancels.
 * Any other failure rejects with a DeviceError.
 *
 * @typedef {object} DeviceAdapters
 * @property {{ getItem, setItem, removeItem }} storage Asynchronous strings by key.
 * @property {{ getSecret: () => Promise<?string>, setSecret, clearSecret }} secureStorage
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => Function }} network
 * @property {object} filePicker
 * @property {(mimeTypes: string[]) => Promise<?LocalFile>} filePicker.pickDocument
 * @property {() => Promise<?LocalFile>} filePicker.pickPhoto Returns a JPEG.
 * @property {() => Promise<?LocalFile>} filePicker.takePhoto Returns a JPEG.
 * @property {object} fileCache
 * @property {(request: { url, headers, name, type }) => Promise<LocalFile>} fileCache.downloadFile
 * @property {() => Promise<void>} fileCache.clearFiles
 * @property {{ shareFile: (file: LocalFile) => Promise<void> }} shareSheet
 * @property {{ setText: (text: string) => void, getText: () => Promise<string> }} clipboard
 * @property {object} notifications
 * @property {() => Promise<boolean>} notifications.requestPermission
 * @property {(notification: { id, title, body, data }) => Promise<void>} notifications.showNotification
 * @property {() => Promise<void>} notifications.clearNotifications
 * @property {(listener: (data: object) => void) => Function} notifications.subscribeToPress
 * @property {React.FC<{ onScan: (text: string) => void, onError, style }>} BarcodeScanner
 * @property {React.FC<{ url, onLoadEnd, onError, style }>} HostedPageView
 * @property {React.FC<{ uri, onError, style }>} PdfViewer Shows a file of `fileCache`.
 */

export const DeviceAdaptersContext = createContext(null);

/** @returns {DeviceAdapters} */
export const useDeviceAdapters = () => useContext(DeviceAdaptersContext);
