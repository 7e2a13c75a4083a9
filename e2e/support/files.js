const { readFile } = require('node:fs/promises');
const { pressButton } = require('./fixtures');

/** Presses `buttonName` and picks `file`, a `{ name, mimeType, buffer }`, in the dialog. */
const pickFile = async (page, buttonName, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
};

/** Presses `buttonName` and returns the shared file as `{ name, content }`. */
const shareFile = async (page, buttonName) => {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
};

module.exports = { pickFile, shareFile };
